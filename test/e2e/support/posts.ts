import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import type { LoungePost } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";

import { createKeeper, PASSWORD, type TestUser } from "./users";

export const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

export async function createEditor(apiUrl: string): Promise<TestUser> {
  const user = await createKeeper(apiUrl, { displayName: "Iris" });
  const { email } = user.account;
  await fetch(`${apiUrl}/testing/grant-editor?${new URLSearchParams({ email })}`, { method: "POST" });
  return { ...user, account: await unwrapResponse(user.api.GET("/me")) };
}

export function seedPost(author: TestUser, body = "First shed today"): Promise<LoungePost> {
  return unwrapResponse(author.api.POST("/posts", { body: { id: randomUUID(), body } }));
}

export async function signInToEditorTool(page: Page, apiUrl: string, email: string): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${apiUrl}/editor`);
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password").fill(PASSWORD);
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("heading", { name: "Writing" }).waitFor();
}

export async function fillNewStory(page: Page, title: string, body: string): Promise<void> {
  await page.getByRole("link", { name: "New story" }).click();
  await page.waitForURL("**/stories/new");
  await page.getByLabel("Title").fill(title);
  await page.getByLabel("Text").fill(body);
}
