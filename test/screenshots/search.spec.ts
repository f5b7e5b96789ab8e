import type { Page } from "@playwright/test";

import type { ListingFiltersInput, PageListingSummary } from "@/api/schema";

import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { getListingCards, openFilterSheet, saveSearch, setAgeRange } from "../e2e/support/search";
import { createBreeder, createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

const isSearchUrl = (url: URL) => url.pathname === "/listings";

async function openDiscover(page: Page, apiUrl: string): Promise<void> {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"));
  await expect(page.getByText(/geckos available/)).toBeVisible();
  await expect(getListingCards(page).first()).toBeVisible();
}

test("discover, sorted and offline", async ({ page, apiUrl }) => {
  await openDiscover(page, apiUrl);
  await captureScreen(page, "search/discover");

  await page.getByRole("button", { name: "Sort by: Newest" }).click();
  await captureScreen(page, "search/sort");
  await page.getByRole("button", { name: /^Lowest price/ }).click();
  await expect(getListingCards(page).first()).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await captureScreen(page, "search/discover-offline");
});

test("filters", async ({ page, apiUrl }) => {
  await openDiscover(page, apiUrl);
  await openFilterSheet(page);
  await page.getByRole("radio", { name: "Crested" }).click();
  await page.getByRole("checkbox", { name: /^Lilly White/ }).click();
  await page.getByRole("checkbox", { name: /^Harlequin/ }).click();
  await setAgeRange(page, 3, 24);
  await expect(page.getByRole("button", { name: /^Show \d geckos/ })).toBeVisible();
  await page.getByRole("radio", { name: "All" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "search/filters");
  await page.getByRole("checkbox", { name: "Unsexed" }).click();
  await page.getByRole("checkbox", { name: "Lilly White, 0" }).waitFor();
  await captureScreen(page, "search/filters-ruled-out-morphs");
  await page.getByRole("checkbox", { name: "Unsexed" }).click();

  await page.getByRole("button", { name: /^Show \d+ geckos/ }).click();
  await expect(getListingCards(page).first()).toBeVisible();
  await captureScreen(page, "search/discover-filtered");

  await page.getByRole("button", { name: "Age", exact: true }).click();
  await captureScreen(page, "search/filters-age");
  await page.getByRole("button", { name: /^Show \d+ geckos/ }).click();

  await page.getByRole("button", { name: "Price", exact: true }).click();
  await page.getByLabel("Minimum price").fill("1,500");
  await page.getByLabel("Maximum price").fill("200");
  await page.getByRole("button", { name: "Show 0 geckos" }).click();
  await expect(page.getByText("This is below the minimum.")).toBeVisible();
  await captureScreen(page, "search/filters-price-invalid");

  await page.getByLabel("Maximum price").fill("");
  await page.getByRole("button", { name: "Show 0 geckos" }).click();
  await expect(page.getByText("No geckos match these filters")).toBeVisible();
  await captureScreen(page, "search/discover-no-matches");
});

test("morph options", async ({ page, apiUrl }) => {
  await openDiscover(page, apiUrl);
  await page.getByRole("button", { name: "Morph", exact: true }).click();
  await page.getByRole("button", { name: "More morphs" }).click();
  await expect(page.getByRole("checkbox").nth(12)).toBeVisible();
  await captureScreen(page, "search/filters-all-morphs");

  await page.getByLabel("Find a morph").fill("unicorn");
  await expect(page.getByText("No morph is called “unicorn”.")).toBeVisible();
  await captureScreen(page, "search/filters-morph-not-found");
});

test("suggestions", async ({ page, apiUrl }) => {
  await openDiscover(page, apiUrl);
  await page.getByRole("searchbox").fill("cre");
  await expect(page.getByRole("button", { name: /^Canopy Cresties/ })).toBeVisible();
  await captureScreen(page, "search/suggestions");

  await page.getByRole("searchbox").fill("crested lily white");
  await page.getByRole("searchbox").press("Enter");
  await page.getByRole("button", { name: "Clear search" }).click();
  await page.getByRole("searchbox").click();
  await expect(page.getByRole("heading", { name: "Popular morphs" })).toBeVisible();
  await captureScreen(page, "search/suggestions-recent");
});

test("awkward content", async ({ page, apiUrl }) => {
  await page.route(isSearchUrl, async (route) => {
    const { items }: PageListingSummary = await (await route.fetch()).json();
    const morphs = ["Super Snow", "Tremper Albino", "Eclipse", "Enigma", "Bold Stripe", "Carrot Tail", "Baldy", "Hypo"];
    const overrides = [
      { price: "1250000", currency: "KRW", breederName: "게코하우스", morphs: ["릴리 화이트"] },
      { morphs, breederName: "The Extraordinarily Long-Named Gecko Emporium of Portland Ltd" },
      { photo: null, hatchDate: null, morphs: [] },
    ];
    const awkwardItems = items.map((item, index) => ({ ...item, ...overrides[index] }));
    await route.fulfill({ json: { items: awkwardItems, nextCursor: null } });
  });
  await page.route("**/listings/count?*", (route) => route.fulfill({ json: { count: 1000, isCapped: true } }));
  await openDiscover(page, apiUrl);
  await page.getByRole("searchbox").fill("crested");
  await page.getByRole("searchbox").press("Enter");
  await page.getByRole("button", { name: "Sort by: Newest" }).click();
  await page.getByRole("button", { name: /^Highest price/ }).click();

  await expect(page.getByText("게코하우스")).toBeVisible();
  await captureScreen(page, "search/discover-awkward");
});

test("loading and error", async ({ page, apiUrl }) => {
  const { promise: failure, resolve: failRequests } = Promise.withResolvers<void>();
  await page.route(isSearchUrl, async (route) => {
    await failure;
    await route.fulfill({ status: 503, json: { code: "database_unavailable", message: "" } });
  });
  await openAppAs(page, await createKeeper(apiUrl));
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "search/discover-loading");

  failRequests();
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen(page, "search/discover-error");
});

test("empty marketplace", async ({ page, apiUrl }) => {
  await page.route(isSearchUrl, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await openAppAs(page, await createBreeder(apiUrl, { shopName: "Moss Bank" }));

  await expect(page.getByText("No geckos listed yet")).toBeVisible();
  await captureScreen(page, "search/discover-empty");
});

test("saved searches", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await openAppAs(page, keeper, "/saved-searches");
  await expect(page.getByText("No saved searches")).toBeVisible();
  await captureScreen(page, "search/saved-searches-empty");

  const searches: ListingFiltersInput[] = [
    { species: "leopard_gecko", maxPrice: "300", currency: "USD" },
    { query: "leachianus", sex: ["female"], minAgeMonths: 12 },
    { species: "crested_gecko", morph: ["Lilly White", "Axanthic"], includeHets: true, maxAgeMonths: 24 },
  ];
  for (const filters of searches) await saveSearch(keeper, filters);
  await page.reload();
  await expect(page.getByRole("button", { name: /geckos available/ })).toHaveCount(2);
  await expect(page.locator('img[src*="/media/"]').filter({ visible: true }).nth(5)).toBeVisible();
  await captureScreen(page, "search/saved-searches");
});
