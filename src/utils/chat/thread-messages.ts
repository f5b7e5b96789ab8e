import type { IMessage } from "react-native-gifted-chat";

import type { ChatMessage, ListingReference } from "@/api/schema";
import type { OutboxEntry } from "@/utils/chat/outbox-entry";

export type MessageContent = Pick<OutboxEntry, "text" | "photo">;

/** A stored or unsent message, in the shape that GiftedChat lists. */
export interface ThreadMessage extends IMessage, MessageContent {
  _id: string;
  createdAt: Date;
  user: { _id: string };
  status: OutboxEntry["status"] | "delivered";
  refusalCode?: string;
  listingId: string | null;
  listing?: ListingReference | null;
  /** Set on the user's newest read message, and on their newest message if that is unread. */
  receipt?: { kind: "sent" | "read"; time: Date };
}

function convertOutboxEntry(userId: string, entry: OutboxEntry): ThreadMessage {
  const { id, createdAt, text, photo, listingId, status, refusalCode } = entry;
  return {
    _id: id,
    createdAt: new Date(createdAt),
    user: { _id: userId },
    text,
    photo,
    listingId,
    status,
    refusalCode,
  };
}

function convertChatMessage(message: ChatMessage, hasReceipt: boolean): ThreadMessage {
  const { id, sentAt, readAt, senderId, text, photo, listing } = message;
  const receiptKind = readAt ? "read" : "sent";
  return {
    _id: id,
    createdAt: new Date(sentAt),
    user: { _id: senderId },
    text: text ?? "",
    photo,
    listingId: listing?.id ?? null,
    listing,
    status: "delivered",
    receipt: hasReceipt ? { kind: receiptKind, time: new Date(readAt ?? sentAt) } : undefined,
  };
}

/** Returns the thread newest first. `history` is newest first, and `outboxEntries` oldest first. */
export function buildThreadMessages(
  userId: string,
  history: readonly ChatMessage[],
  outboxEntries: readonly OutboxEntry[],
): ThreadMessage[] {
  const ownMessages = history.filter((message) => message.senderId === userId);
  const receiptMessages = [ownMessages[0], ownMessages.find((message) => message.readAt !== null)];
  // A message whose acknowledgement was lost is in both lists until it is resent.
  const unsentEntries = outboxEntries.filter((entry) => !ownMessages.some((message) => message.id === entry.id));
  const messages = history.map((message) => convertChatMessage(message, receiptMessages.includes(message)));
  for (const entry of unsentEntries) {
    const unsentMessage = convertOutboxEntry(userId, entry);
    // A refused message stays where it was written. Any other one will be stored after the whole history.
    const laterCount = messages.filter(({ createdAt }) => createdAt > unsentMessage.createdAt).length;
    messages.splice(entry.status === "refused" ? laterCount : 0, 0, unsentMessage);
  }
  return messages;
}
