import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { seedListing } from "./support/listings";
import { uploadDemoImage } from "./support/photos";
import { seedReview } from "./support/reviews";
import { createBreeder, createKeeper } from "./support/users";

const IMAGE_NAMES = [
  "axanthic",
  "cappuccino",
  "dalmatian",
  "flame",
  "harlequin",
  "lilly-white",
  "pinstripe",
  "tricolor",
].map((morph) => `crested-${morph}-1`);

interface Transfer {
  url: string;
  byteCount: number;
}

/** Fills every section of a magazine's front page, and returns its URL and that of a listing. */
async function seedFullShop(apiUrl: string): Promise<{ magazineUrl: string; listingUrl: string }> {
  const breeder = await createBreeder(apiUrl, {
    tier: "plus",
    story: "It began with one rescued crestie and a spare bookshelf.\n\n".repeat(4),
    policy: "Live arrival is guaranteed.",
    offersPickup: true,
    links: ["https://fern.example"],
  });
  await breeder.api.PATCH("/me", { body: { coverUrl: (await uploadDemoImage(breeder, "cover-4")).url } });
  await seedReview(await createKeeper(apiUrl), breeder);
  let listingUrl = "";
  for (const imageName of IMAGE_NAMES) {
    const photoUrls = [(await uploadDemoImage(breeder, imageName)).url];
    const listing = await seedListing(breeder, { photoUrls, morphs: ["Flame", "het Axanthic"], externalSire: "Atlas" });
    listingUrl = listing.shareUrl;
  }
  return { magazineUrl: `${apiUrl}/b/fern-hollow`, listingUrl };
}

/** Opens `url`, and returns what the browser downloads before any scrolling, as compressed on the wire. */
async function recordTransfers(page: Page, url: string): Promise<Transfer[]> {
  await page.goto(url, { waitUntil: "networkidle" });
  return page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .map((entry) => ({ url: entry.name, byteCount: entry.encodedBodySize })),
  );
}

function sumBytes(transfers: Transfer[]): number {
  return transfers.reduce((total, { byteCount }) => total + byteCount, 0);
}

test("a full magazine page stays within its weight limits", async ({ page, apiUrl }) => {
  const { magazineUrl } = await seedFullShop(apiUrl);

  const transfers = await recordTransfers(page, magazineUrl);

  const documents = transfers.filter(({ url }) => url === magazineUrl || url.includes(".css"));
  const thumbnails = transfers.filter(({ url }) => url.includes("thumbnail"));
  expect(sumBytes(documents), "HTML and CSS").toBeLessThan(30_000);
  expect(sumBytes(transfers), "first screen").toBeLessThan(400_000);
  expect(sumBytes(thumbnails) / thumbnails.length, "mean thumbnail").toBeLessThan(30_000);
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds no violation on the web pages in ${colorScheme} mode`, async ({ page, apiUrl }) => {
    const { magazineUrl, listingUrl } = await seedFullShop(apiUrl);
    const urls = [magazineUrl, `${magazineUrl}/listings`, `${magazineUrl}/reviews`, listingUrl, `${apiUrl}/b/unknown`];
    await page.emulateMedia({ colorScheme });

    for (const url of urls) {
      await page.goto(url);
      // Preloading fetches the style sheets by script, which the pages' CSP forbids.
      const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();

      expect(violations, url).toEqual([]);
    }
  });
}
