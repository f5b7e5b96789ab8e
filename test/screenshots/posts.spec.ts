import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/api/unwrap-response";

import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { getDemoImagePath, pickPhotos } from "../e2e/support/photos";
import { getDemoUser, openAppAs } from "../e2e/support/users";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const FEEDS = [
  { name: "today", apiPath: "/stories", emptyTitle: "No stories yet" },
  { name: "lounge", apiPath: "/posts", emptyTitle: "It’s quiet in here" },
];

async function openAsKeeper(page: Page, apiUrl: string, path: string): Promise<void> {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), path);
}

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name }).evaluate((heading) => heading.scrollIntoView({ block: "center" }));
}

test("Today and a story", async ({ page, apiUrl }) => {
  await openAsKeeper(page, apiUrl, "/today");
  await expect(page.getByText("Why cresties fire up after dark")).toBeVisible();
  await captureScreen(page, "posts/today");

  await page.getByRole("button", { name: /Ember Scale opens/ }).click();
  await expect(page.getByText("Iris Calloway")).toBeVisible();
  await captureScreen(page, "posts/story");
  await scrollToHeading(page, "In this story");
  await captureScreen(page, "posts/story-end");
});

test("Column and an article", async ({ page, apiUrl }) => {
  await openAsKeeper(page, apiUrl, "/today");
  await page.getByRole("radio", { name: "Column" }).click();
  await expect(page.getByText("Getting the heat right")).toBeVisible();
  await captureScreen(page, "posts/column");

  await page.getByText("Getting the heat right").click();
  await scrollToHeading(page, "The numbers");
  await captureScreen(page, "posts/article-table");
});

test("Lounge and a post", async ({ page, apiUrl }) => {
  await openAsKeeper(page, apiUrl, "/lounge");
  await expect(page.getByText(/Swapped paper towel/)).toBeVisible();
  await captureScreen(page, "posts/lounge");

  await page.getByRole("button", { name: "Photo 2 of 3" }).click();
  await captureScreen(page, "posts/viewer");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByText(/Day four with my first crestie/).click();
  await expect(page.getByText(/Often a week/)).toBeVisible();
  await captureScreen(page, "posts/post");

  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Add a comment" }).fill("Mine needed five days.");
  await page.getByRole("button", { name: "Send comment" }).click();
  await expect(page.getByText(/We can’t reach Lamella/)).toBeVisible();
  await captureScreen(page, "posts/post-offline");
});

test("menu and report sheet", async ({ page, apiUrl }) => {
  const editor = await getDemoUser(apiUrl, "editor");
  const { items } = await unwrapResponse(editor.api.GET("/posts"));
  await openAppAs(page, editor, `/posts/${items.find((post) => post.body.startsWith("Clearing out"))?.id}`);
  await page.getByRole("button", { name: /Options for the post/ }).click();
  await expect(page.getByRole("button", { name: /^Hide/ })).toBeVisible();
  await captureScreen(page, "posts/menu-editor");

  await page.getByRole("button", { name: "Report post" }).click();
  await page.getByRole("radio", { name: /Spam/ }).click();
  await captureScreen(page, "posts/report");
});

test("compose", async ({ page, apiUrl }) => {
  await openAsKeeper(page, apiUrl, "/posts/new");
  await page.getByRole("button", { name: "Post", exact: true }).click();
  await expect(page.getByText("Write something or add a photo.")).toBeVisible();
  await captureScreen(page, "posts/compose-invalid");

  await page.getByRole("textbox", { name: "Your post" }).fill("Two months with Fig, and she finally sat still.");
  await pickPhotos(page, ["crested-flame-2", "crested-flame-1"].map(getDemoImagePath));
  await expect(page.getByRole("button", { name: "Photo 2" })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await captureScreen(page, "posts/compose");
});

for (const photoCounts of [
  [6, 5],
  [2, 4],
]) {
  test(`awkward posts with ${photoCounts.join(" and ")} photos`, async ({ page, apiUrl }) => {
    const keeper = await getDemoUser(apiUrl, "keeper");
    const feed = await unwrapResponse(keeper.api.GET("/posts"));
    const photos = feed.items.flatMap((post) => post.photos);
    const items = feed.items.slice(0, 2).map((post, index) => ({
      ...post,
      author: { ...post.author, name: "게코하우스 Pacific Northwest Crested and Gargoyle Gecko Company" },
      body: index === 0 ? "" : "오늘 첫 탈피를 했어요",
      likeCount: 12_480,
      photos: photos.slice(-(photoCounts[index] ?? 0)),
    }));
    await page.route(`${apiUrl}/posts`, (route) => route.fulfill({ json: { items, nextCursor: null } }));
    await openAppAs(page, keeper, "/lounge");

    await expect(page.getByText("오늘 첫 탈피를 했어요")).toBeVisible();
    await captureScreen(page, `posts/lounge-photos-${photoCounts.join("-")}`);
  });
}

for (const { name, apiPath, emptyTitle } of FEEDS) {
  test(`${name} states`, async ({ page, apiUrl }) => {
    const { promise: loadingCaptured, resolve: endLoading } = Promise.withResolvers<void>();
    await page.route(`${apiUrl}${apiPath}*`, (route) => loadingCaptured.then(() => route.fulfill({ status: 500 })));
    await openAsKeeper(page, apiUrl, `/${name}`);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await captureScreen(page, `posts/${name}-loading`);

    endLoading();
    await expect(page.getByText("This didn’t load")).toBeVisible();
    await captureScreen(page, `posts/${name}-error`);

    await page.route(`${apiUrl}${apiPath}*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
    await page.getByRole("button", { name: "Retry" }).click();
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await captureScreen(page, `posts/${name}-empty`);

    await page.goto(`${apiPath}/${UNKNOWN_ID}`);
    await expect(page.getByText(/isn’t available/)).toBeVisible();
    await captureScreen(page, `posts/${name}-item-not-found`);
  });
}
