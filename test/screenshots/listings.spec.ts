import type { Page } from "@playwright/test";

import { unwrapResponse } from "@/api/unwrap-response";

import { captureScreen, captureWithText } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { createBreeder, getDemoUser, openAppAs, type TestUser } from "../e2e/support/users";
import { buildBreederSummary, buildListingDetail } from "../factories/listings";

const AWKWARD_LISTING = buildListingDetail({
  name: "모찌 26-AP-5-1",
  price: "1250000",
  currency: "KRW",
  sex: "unsexed",
  hatchDate: null,
  morphs: [
    "Lilly White",
    "Extreme Harlequin",
    "Full Pinstripe",
    "Super Dalmatian",
    "Tricolor",
    "Drippy",
    "66% het Axanthic",
    "pos het Phantom",
  ],
  description: "먹이 반응이 좋고 핸들링에 익숙합니다. 직거래만 가능합니다.",
  sire: { kind: "external", name: "Big Red of Cascade Reptiles", morphs: [], photo: null, sire: null, dam: null },
  dam: { kind: "deleted", name: "", morphs: [], photo: null, sire: null, dam: null },
  breeder: buildBreederSummary({ name: "The Greater Pacific Northwest Crested Gecko Breeding Company", rating: null }),
});

async function findListingId(breeder: TestUser, animalName: string): Promise<string | undefined> {
  const { items } = await unwrapResponse(breeder.api.GET("/me/listings"));
  return items.find(({ name }) => name === animalName)?.id;
}

async function openFernListing(page: Page, apiUrl: string, viewerKey: string, animalName: string): Promise<void> {
  const listingId = await findListingId(await getDemoUser(apiUrl, "fern"), animalName);
  await openAppAs(page, await getDemoUser(apiUrl, viewerKey), `/l/${listingId}`);
  await expect(page.getByRole("heading", { name: `About ${animalName}` })).toBeVisible();
}

test("listing detail and its sheets", async ({ page, apiUrl }) => {
  await openFernListing(page, apiUrl, "keeper", "Magnolia");
  await captureScreen(page, "listings/detail");

  await page.getByRole("button", { name: /^het Axanthic/ }).click();
  await captureWithText(page, "one hidden copy", "listings/trait");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: /^Sire, Atlas/ }).click();
  await captureWithText(page, "Grandsire", "listings/parent");
  await page.keyboard.press("Escape");

  await page
    .getByRole("heading", { name: "More from this breeder" })
    .evaluate((heading) => heading.scrollIntoView({ block: "center" }));
  await captureScreen(page, "listings/detail-scrolled");
});

for (const [status, animalName] of Object.entries({ reserved: "Mist", sold: "Snowdrop" })) {
  test(`${status} listing`, async ({ page, apiUrl }) => {
    await openFernListing(page, apiUrl, "keeper", animalName);
    await captureScreen(page, `listings/detail-${status}`);
  });
}

test("listing with awkward content, signed out", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/listings/*`, (route) => route.fulfill({ json: AWKWARD_LISTING }));
  await page.goto("/l/listing-1");
  await captureWithText(page, "₩1,250,000", "listings/detail-awkward");

  await page.getByText("If you plan to breed").scrollIntoViewIfNeeded();
  await captureScreen(page, "listings/detail-awkward-scrolled");
});

for (const { name, status, code, text } of [
  { name: "withdrawn", status: 410, code: "listing_withdrawn", text: "This listing was withdrawn" },
  { name: "error", status: 503, code: "database_unavailable", text: "This didn’t load" },
]) {
  test(`listing ${name}`, async ({ page, apiUrl }) => {
    await page.route(`${apiUrl}/listings/*`, (route) => route.fulfill({ status, json: { code, message: code } }));
    await page.goto("/l/listing-1");
    await captureWithText(page, text, `listings/detail-${name}`);
  });
}

test("listing loading", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/listings/*`, () => undefined);
  await page.goto("/l/listing-1");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "listings/detail-loading");
});

test("own listing and its editor", async ({ page, apiUrl }) => {
  await openFernListing(page, apiUrl, "fern", "Calico");
  await captureScreen(page, "listings/detail-owner");

  await page.getByRole("button", { name: "Edit listing" }).click();
  await captureWithText(page, "Shown as $560", "listings/form-edit");
});

test("my listings", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/listings");
  await captureWithText(page, "Magnolia", "listings/mine");

  await page.getByRole("button", { name: "Options for Magnolia" }).click();
  await captureWithText(page, "Mark reserved", "listings/mine-menu");
});

test("list for sale", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/listings/new");
  await captureWithText(page, "Which gecko is for sale?", "listings/form-choose");

  await page.getByRole("searchbox").fill("Birch");
  await page.getByRole("button", { name: /^Birch/ }).click();
  await captureWithText(page, "Publish listing", "listings/form-new");

  await page.getByRole("button", { name: "Publish listing" }).click();
  await captureWithText(page, "Enter a price above zero", "listings/form-invalid");

  await page.getByRole("button", { name: "Currency, USD" }).click();
  await captureWithText(page, "US Dollar", "listings/form-currency");
});

test("list for sale at the limit", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "dune"), "/listings/new");
  await captureWithText(page, "See membership plans", "listings/form-limit");
});

test("saved listings", async ({ page, apiUrl }) => {
  const keeper = await getDemoUser(apiUrl, "keeper");
  const { items } = await unwrapResponse(keeper.api.GET("/me/saved-listings"));
  const json = { items: [...items.slice(1), { ...items[0], listing: null }], nextCursor: null };
  await page.route(`${apiUrl}/me/saved-listings`, (route) => route.fulfill({ json }));
  await openAppAs(page, keeper, "/saved");
  await captureWithText(page, "No longer listed", "listings/saved");
});

for (const { name, path, text } of [
  { name: "saved", path: "/saved", text: "No saved geckos yet" },
  { name: "mine", path: "/listings", text: "Nothing for sale yet" },
  { name: "form", path: "/listings/new", text: "No gecko to list" },
]) {
  test(`${path} of a new breeder`, async ({ page, apiUrl }) => {
    await openAppAs(page, await createBreeder(apiUrl, { shopName: "Quiet Creek" }), path);
    await captureWithText(page, text, `listings/${name}-empty`);
  });
}
