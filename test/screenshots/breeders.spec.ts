import type { Page } from "@playwright/test";

import { captureScreen, captureWithText } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { createBreeder, getDemoUser, openAppAs } from "../e2e/support/users";
import { buildMagazine, buildReview } from "../factories/breeders";
import { buildListingSummary } from "../factories/listings";

const FERN_PATH = "/b/fern-hollow-geckos";

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole("heading", { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = "84px";
    heading.scrollIntoView();
  });
}

async function serveAwkwardShop(page: Page): Promise<void> {
  const url = "data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' style='background:white'/>";
  const magazine = buildMagazine({
    name: "게코하우스 Premium Crested and Gargoyle Geckos of Greater Seoul Co.",
    city: "서울특별시, South Korea",
    story: "서울에서 크레스티드 게코를 기릅니다. 모든 개체는 먹이를 잘 먹는 것을 확인한 뒤에 분양합니다.",
    rating: 3.5,
    reviewCount: 1204,
    starCounts: [120, 180, 240, 304, 360],
    availableCount: 1,
    cover: { url, thumbnailUrl: url, thumbhash: "PwgCBwCHiHiPeIiHiIiHeIiAiAgAAAAA", width: 1, height: 1 },
  });
  const listings = [buildListingSummary({ price: "1250000", currency: "KRW" })];
  const reviews = [buildReview({ author: null, stars: 2, editedAt: "2026-05-02T12:00:00Z" })];
  await page.route("**/breeders/ember-scale", (route) => route.fulfill({ json: magazine }));
  await page.route("**/breeders/*/listings", (route) => route.fulfill({ json: { items: listings, nextCursor: null } }));
  await page.route("**/breeders/*/reviews", (route) => route.fulfill({ json: { items: reviews, nextCursor: null } }));
}

test("magazine page", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), FERN_PATH);
  await captureWithText(page, "Aiko Tanabe", "breeders/magazine");

  await page.getByRole("button", { name: "Read more" }).click();
  await scrollToHeading(page, "Our story");
  await captureScreen(page, "breeders/magazine-story");
  await scrollToHeading(page, "Shop info");
  await captureScreen(page, "breeders/magazine-shop-info");
  await scrollToHeading(page, "Reviews");
  await captureScreen(page, "breeders/magazine-reviews");

  await page.getByRole("button", { name: "More options" }).click();
  await captureWithText(page, "Block Fern Hollow Geckos", "breeders/magazine-menu");
  await page.getByRole("dialog").getByRole("button", { name: "Share link" }).click();
  await captureWithText(page, "Save QR card", "breeders/share");

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Save QR card" }).click();
  await (await download).saveAs("screenshots/breeders/qr-card.png");
});

test("listings, reviews and the review editor", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), `${FERN_PATH}/listings`);
  await captureWithText(page, "Fern Hollow Geckos ·", "breeders/listings");

  await page.goto(FERN_PATH);
  await page.getByRole("button", { name: "See all reviews" }).click();
  await captureWithText(page, "4 stars", "breeders/reviews");

  await page.getByRole("button", { name: "Write review" }).click();
  await captureWithText(page, "Tap a star to rate", "breeders/review-editor");
  await page.getByRole("button", { name: "Save review" }).click();
  await captureWithText(page, "Choose from 1 to 5 stars.", "breeders/review-editor-invalid");
});

test("editing a review", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/b/canopy-cresties/reviews");
  await page.getByRole("button", { name: "Options for the review by Mina K." }).click();
  await captureWithText(page, "Delete review", "breeders/review-menu");

  await page.getByRole("dialog").getByRole("button", { name: "Edit review" }).click();
  await captureWithText(page, "Excellent", "breeders/review-editor-filled");
});

test("new owner", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { shopName: "Moss & Mango" });
  await openAppAs(page, breeder, `/b/${breeder.account.slug}`);
  await captureWithText(page, "Make this page yours", "breeders/owner-empty");

  await page.getByRole("button", { name: "Edit page" }).click();
  await captureWithText(page, "Save page", "breeders/editor-empty");

  await page.getByRole("button", { name: "Add a website or social link" }).click();
  await page.getByRole("textbox", { name: "Link 1" }).fill("my shop");
  await page.getByRole("button", { name: "Save page" }).click();
  await scrollToHeading(page, "Shop info");
  await captureWithText(page, "Enter a web address", "breeders/editor-invalid-link");
});

test("page editor and preview", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "ember"), "/magazine/edit");
  await captureWithText(page, "Save page", "breeders/editor");

  await page.getByRole("button", { name: "Preview" }).click();
  await captureWithText(page, "Read more", "breeders/editor-preview");
});

test("without a cover, signed out", async ({ page }) => {
  await page.goto("/b/velvet-tail-geckos");
  await captureWithText(page, "$", "breeders/magazine-no-cover");

  await page.getByRole("button", { name: "Share link" }).click();
  await captureWithText(page, "Save QR card", "breeders/share-no-cover");
});

test("empty lists", async ({ page, apiUrl }) => {
  const { account } = await createBreeder(apiUrl, { shopName: "Little Ridge" });
  await page.goto(`/b/${account.slug}/reviews`);
  await captureWithText(page, "No reviews yet", "breeders/reviews-empty");

  await page.goto(`/b/${account.slug}/listings`);
  await captureWithText(page, "No geckos right now", "breeders/listings-empty");
});

test("awkward content", async ({ page }) => {
  await serveAwkwardShop(page);
  await page.goto("/b/ember-scale");
  await captureWithText(page, "Former member", "breeders/magazine-awkward");

  await scrollToHeading(page, "Reviews");
  await captureScreen(page, "breeders/magazine-awkward-reviews");
});

test("loading", async ({ page }) => {
  await page.route("**/breeders/fern-hollow-geckos", () => undefined);
  await page.goto(FERN_PATH);

  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await captureScreen(page, "breeders/magazine-loading");
});

test("error", async ({ page }) => {
  const json = { code: "database_unavailable", message: "" };
  await page.route("**/breeders/fern-hollow-geckos", (route) => route.fulfill({ status: 503, json }));
  await page.goto(FERN_PATH);

  await captureWithText(page, "This didn’t load", "breeders/magazine-error");
});

test("not found", async ({ page }) => {
  await page.goto("/b/no-such-shop");

  await captureWithText(page, "This page isn’t available", "breeders/magazine-not-found");
});
