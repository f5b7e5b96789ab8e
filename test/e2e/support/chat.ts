import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import type { ChatMessage, MessageCreate } from "@/api/schema";
import { createApiSocket, emitMessage } from "@/api/socket";
import { unwrapResponse } from "@/api/unwrap-response";

import type { TestUser } from "./users";

export async function seedMessage(
  apiUrl: string,
  sender: TestUser,
  recipient: TestUser,
  fields: Partial<MessageCreate> = {},
): Promise<ChatMessage> {
  const socket = createApiSocket(apiUrl, sender.token).connect();
  try {
    return await emitMessage(socket, { id: randomUUID(), recipientId: recipient.account.id, text: "Hello", ...fields });
  } finally {
    socket.disconnect();
  }
}

/** Returns the texts that the server has stored, oldest first. */
export async function fetchMessageTexts(user: TestUser, peer: TestUser): Promise<(string | null)[]> {
  const params = { path: { peerId: peer.account.id } };
  const { items } = await unwrapResponse(user.api.GET("/chats/{peerId}/messages", { params }));
  return items.map((message) => message.text).reverse();
}

export function getComposer(page: Page): Locator {
  return page.getByRole("textbox", { name: "Message" });
}

export async function submitMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}
