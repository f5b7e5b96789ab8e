import { mkdir, writeFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { test } from "../e2e/support/fixtures";
import { seedListing, setListingStatus } from "../e2e/support/listings";
import { createBreeder } from "../e2e/support/users";

const OUTPUT_DIRECTORY = "screenshots/web";
const VARIANTS = [
  { name: "small", colorScheme: "light", viewport: { width: 320, height: 568 } },
  { name: "light", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { name: "dark", colorScheme: "dark", viewport: { width: 390, height: 844 } },
  { name: "desktop", colorScheme: "light", viewport: { width: 1366, height: 800 } },
  { name: "desktop-dark", colorScheme: "dark", viewport: { width: 1366, height: 800 } },
] as const;

/** Runs in the page. */
async function loadAllImages(): Promise<void> {
  for (const image of document.images) image.loading = "eager";
  await Promise.all([...document.images].map((image) => image.decode()));
}

async function captureWebPage(page: Page, name: string): Promise<void> {
  await page.waitForLoadState();
  await page.evaluate(loadAllImages);
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png`, fullPage: true });
  }
}

async function savePreviewImage(page: Page, name: string): Promise<void> {
  const imageUrl = await page.locator("meta[property='og:image']").getAttribute("content");
  const response = await page.request.get(String(imageUrl), { failOnStatusCode: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.preview.jpg`, await response.body());
}

test("web page: home", async ({ page, apiUrl }) => {
  await page.goto(apiUrl);

  await captureWebPage(page, "home");
});

for (const [name, slug] of Object.entries({ magazine: "fern-hollow-geckos", "no-cover": "velvet-tail-geckos" })) {
  test(`web page: ${name}`, async ({ page, apiUrl }) => {
    await page.goto(`${apiUrl}/b/${slug}`);

    await captureWebPage(page, name);
    await savePreviewImage(page, name);
  });
}

test("web page: listings and one listing", async ({ page, apiUrl }) => {
  await page.goto(`${apiUrl}/b/fern-hollow-geckos/listings?limit=3`);
  await captureWebPage(page, "listings");

  await page.getByRole("listitem").getByRole("link").first().click();
  await page.waitForURL("**/l/*");
  await captureWebPage(page, "listing");
  await savePreviewImage(page, "listing");
});

test("web page: reviews, label and not found", async ({ page, apiUrl }) => {
  await page.goto(`${apiUrl}/b/fern-hollow-geckos/reviews`);
  await captureWebPage(page, "reviews");

  await page.goto(`${apiUrl}/a/${crypto.randomUUID()}`);
  await captureWebPage(page, "label");

  await page.goto(`${apiUrl}/b/no-such-shop`);
  await captureWebPage(page, "not-found");
});

test("web page: awkward content", async ({ page, apiUrl }) => {
  const shopName = "게코하우스 Premium Crested and Gargoyle Geckos of Greater Seoul Co.";
  const breeder = await createBreeder(apiUrl, { shopName, story: "서울에서 크레스티드 게코를 기릅니다." });
  const morphs = ["Lilly White", "Harlequin", "Pinstripe", "Dalmatian", "Tricolor", "Flame", "Sable", "het Axanthic"];
  const listing = await seedListing(breeder, { price: "1250000", currency: "KRW", morphs, externalSire: "Bori" });
  await setListingStatus(breeder, listing.id, "sold");

  await page.goto(`${apiUrl}/b/${breeder.account.slug}`);
  await captureWebPage(page, "awkward-magazine");
  await savePreviewImage(page, "awkward-magazine");
  await page.goto(listing.shareUrl);
  await captureWebPage(page, "awkward-listing");
  await savePreviewImage(page, "awkward-listing");

  await breeder.api.PATCH("/me", { body: { isBreeder: false } });
});
