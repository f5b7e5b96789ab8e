import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/api/unwrap-response";

import { expect, test } from "./support/fixtures";
import { pickPhotos } from "./support/photos";
import { createEditor, seedPost } from "./support/posts";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs } from "./support/users";

function submitPost(page: Page): Promise<void> {
  return page.getByRole("button", { name: "Post", exact: true }).click();
}

test("a draft survives a failed upload and a restart", async ({ page, apiUrl }) => {
  page.on("dialog", (dialog) => dialog.accept());
  await page.route(`${apiUrl}/media`, (route) => route.abort());
  await openAppAs(page, await createKeeper(apiUrl), "/posts/new");
  await page.getByRole("textbox", { name: "Your post" }).fill("Meet Fig");
  await pickPhotos(page);
  await page.getByRole("button", { name: "Photo 1" }).waitFor();
  await submitPost(page);
  await getVisibleText(page, /We can’t reach Lamella/).waitFor();

  await page.unrouteAll();
  await page.reload();
  await submitPost(page);

  await expect(page.getByRole("button", { name: "Meet Fig" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Photo 1 of 1" })).toBeVisible();
});

test("a retry after a lost response stores one post", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await openAppAs(page, keeper, "/posts/new");
  await page.route(`${apiUrl}/posts`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole("textbox", { name: "Your post" }).fill("Meet Fig");
  await submitPost(page);
  await getVisibleText(page, /We can’t reach Lamella/).waitFor();

  await submitPost(page);
  await page.getByRole("heading", { name: "Lounge" }).waitFor();

  expect((await unwrapResponse(keeper.api.GET("/posts"))).items).toHaveLength(1);
});

test("a new comment counts in the feed", async ({ page, apiUrl }) => {
  await seedPost(await createBreeder(apiUrl));
  await openAppAs(page, await createKeeper(apiUrl), "/lounge");
  await page.getByRole("button", { name: "0 comments" }).click();

  await page.getByRole("textbox", { name: "Add a comment" }).fill("Lovely");
  await page.getByRole("button", { name: "Send comment" }).click();
  await page.getByRole("button", { name: "Options for the comment by Mina" }).waitFor();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("heading", { name: "Lounge" }).waitFor();

  await expect(page.getByRole("button", { name: "1 comment" })).toBeVisible();
});

test("blocking an author removes their post", async ({ page, apiUrl }) => {
  await seedPost(await createBreeder(apiUrl));
  await openAppAs(page, await createKeeper(apiUrl), "/lounge");

  await page.getByRole("button", { name: /Options for the post/ }).click();
  await page.getByRole("button", { name: "Block Fern Hollow" }).click();
  await page.getByRole("button", { name: "Block", exact: true }).click();

  await expect(getVisibleText(page, "It’s quiet in here")).toBeVisible();
});

test("an editor hides a reported post in the app", async ({ page, apiUrl }) => {
  const post = await seedPost(await createBreeder(apiUrl));
  const reporter = await createKeeper(apiUrl);
  await reporter.api.POST("/reports", { body: { targetType: "post", targetId: post.id, reason: "scam" } });
  await openAppAs(page, await createEditor(apiUrl), "/lounge");

  await page.getByRole("button", { name: /Options for the post/ }).click();
  await page.getByRole("button", { name: "Hide, Reported by 1 member" }).click();
  await page.getByRole("button", { name: "Hide", exact: true }).click();

  await expect(getVisibleText(page, "It’s quiet in here")).toBeVisible();
});

test("the feed shows its cached page after a restart without the server", async ({ page, apiUrl }) => {
  await seedPost(await createBreeder(apiUrl), "First shed today");
  await openAppAs(page, await createKeeper(apiUrl), "/lounge");
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("First shed today"));

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(getVisibleText(page, "First shed today")).toBeVisible();
});
