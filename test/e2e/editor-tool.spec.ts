import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/api/unwrap-response";

import { expect, test } from "./support/fixtures";
import { getDemoImagePath } from "./support/photos";
import { createEditor, fillNewStory, seedPost, signInToEditorTool } from "./support/posts";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs, type TestUser } from "./support/users";

/** The prefix of Socket.IO's CONNECT packet. */
const CONNECT_PACKET_PREFIX = "40";

async function openConnectedApp(page: Page, user: TestUser): Promise<void> {
  const connection = new Promise<void>((resolve) => {
    page.on("websocket", (socket) =>
      socket.on("framereceived", ({ payload }) => String(payload).startsWith(CONNECT_PACKET_PREFIX) && resolve()),
    );
  });
  await openAppAs(page, user, "/today");
  await connection;
}

/** Signs a new editor in, fills the form of a new story and returns the editor's address. */
async function startStory(page: Page, apiUrl: string, body = "After dark."): Promise<string> {
  const { email } = (await createEditor(apiUrl)).account;
  await signInToEditorTool(page, apiUrl, email);
  await fillNewStory(page, "Fired up", body);
  return email;
}

async function publishStory(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Publish" }).click();
  await getVisibleText(page, "Readers see this in the app.").waitFor();
}

function listPushPaths(page: Page): Promise<string[]> {
  return page.evaluate(() => lamellaFakes.push.shownPushes.map(({ path }) => path));
}

test("acceptance 11: a story sends no push while the daily toggle is off", async ({ page, otherPage, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  const subscriber = await createKeeper(apiUrl);
  const { id } = await seedPost(keeper);
  await unwrapResponse(keeper.api.PATCH("/me/notification-prefs", { body: { daily: false } }));
  await openConnectedApp(page, keeper);
  await startStory(otherPage, apiUrl);

  await publishStory(otherPage);
  await expect.poll(async () => (await unwrapResponse(subscriber.api.GET("/notifications"))).items).toHaveLength(1);
  // Pushes arrive in order, so a push of the story would precede that of this comment.
  await subscriber.api.POST("/posts/{id}/comments", {
    params: { path: { id } },
    body: { id: randomUUID(), body: "Hi" },
  });

  await expect.poll(() => listPushPaths(page)).toEqual([`/posts/${id}`]);
});

test("a story sends a push while the daily toggle is on", async ({ page, otherPage, apiUrl }) => {
  await openConnectedApp(page, await createKeeper(apiUrl));
  await startStory(otherPage, apiUrl);

  await publishStory(otherPage);

  await expect.poll(() => listPushPaths(page)).toEqual([expect.stringMatching(/^\/stories\//)]);
});

test("breeder news leads to the magazine page", async ({ page, otherPage, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await startStory(otherPage, apiUrl);
  await otherPage.getByLabel("Breeder page").fill(breeder.account.slug);
  await publishStory(otherPage);
  await openAppAs(page, await createKeeper(apiUrl), "/today");

  await page.getByRole("button", { name: /Fired up, Breeder news/ }).click();
  await page.getByRole("button", { name: /Fern Hollow/ }).click();

  await expect(page).toHaveURL("/b/fern-hollow");
});

test("the preview shows the cover and the rendered Markdown", async ({ page, apiUrl }) => {
  await startStory(page, apiUrl, "## What changes");

  await page.getByLabel("Cover").setInputFiles(getDemoImagePath());

  const preview = page.getByRole("region", { name: "Preview" });
  await expect(preview.getByRole("heading", { name: "What changes" })).toBeVisible();
  await expect(preview.locator("img")).toBeVisible();
});

test("a story can be published after its session expired", async ({ page, context, apiUrl }) => {
  const email = await startStory(page, apiUrl, "An hour of work");
  await context.clearCookies();
  await page.getByRole("button", { name: "Publish" }).click();
  await getVisibleText(page, /you are signed out/).waitFor();

  await signInToEditorTool(await context.newPage(), apiUrl, email);
  await publishStory(page);

  await expect(page.getByLabel("Text")).toHaveValue("An hour of work");
});

test("a save without a connection keeps the text", async ({ page, context, apiUrl }) => {
  await startStory(page, apiUrl, "An hour of work");
  await context.setOffline(true);

  await page.getByRole("button", { name: "Save draft" }).click();
  await getVisibleText(page, /Your text is still here/).waitFor();

  await expect(page.getByLabel("Text")).toHaveValue("An hour of work");
});
