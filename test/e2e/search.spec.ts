import { subDays, subMonths } from "date-fns";

import { formatIsoDate } from "@/utils/calendar-date";

import { expect, test } from "./support/fixtures";
import { seedListing } from "./support/listings";
import { getListingCards, openFilterSheet, saveSearch, setAgeRange } from "./support/search";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs, type TestUser } from "./support/users";

/** A few days past the anniversary, so that the age is the same in every time zone. */
function calculateHatchDate(ageMonths: number): string {
  return formatIsoDate(subDays(subMonths(new Date(), ageMonths), 3));
}

/** Lists a male Harlequin of 4 months for $165 and a female Lilly White of 14 months for $1,480. */
async function seedTwoListings(apiUrl: string): Promise<TestUser> {
  const breeder = await createBreeder(apiUrl);
  await seedListing(breeder, { morphs: ["Harlequin"], sex: "male", hatchDate: calculateHatchDate(4), price: "165" });
  await seedListing(breeder, {
    morphs: ["Lilly White"],
    sex: "female",
    hatchDate: calculateHatchDate(14),
    price: "1480",
  });
  return breeder;
}

test("acceptance 2: filtering by female and 12–24 months shows only the female listing", async ({ page, apiUrl }) => {
  await seedTwoListings(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl));
  await expect(getListingCards(page)).toHaveCount(2);

  await openFilterSheet(page);
  await page.getByRole("checkbox", { name: "Female" }).click();
  await setAgeRange(page, 12, 24);
  await page.getByRole("button", { name: "Show 1 gecko" }).click();

  await expect(page.getByRole("button", { name: "Remove filter: 12–24 months" })).toBeVisible();
  await expect(getListingCards(page)).toHaveText([/Female · 14 mo/]);
});

test("dragging the lower thumb to the middle of the slider selects 18+ months", async ({ page, apiUrl }) => {
  await openAppAs(page, await createKeeper(apiUrl));
  await page.getByRole("button", { name: "Age", exact: true }).click();
  const thumb = page.getByRole("slider", { name: "Minimum age" });

  await thumb.hover();
  await page.mouse.down();
  const middle = await thumb.evaluate((element) => ({ x: innerWidth / 2, y: element.getBoundingClientRect().y }));
  await page.mouse.move(middle.x, middle.y, { steps: 8 });
  await page.mouse.up();

  await expect(getVisibleText(page, "18+ months")).toBeVisible();
});

test("the age slider keeps its position when a sex narrows the morphs above it", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const maleMorphs = ["Harlequin", "Pinstripe", "Dalmatian", "Cappuccino", "Axanthic", "Tricolor"];
  await seedListing(breeder, { sex: "male", morphs: maleMorphs });
  await seedListing(breeder, { sex: "female", morphs: ["Lilly White"] });
  await openAppAs(page, await createKeeper(apiUrl));
  await openFilterSheet(page);
  const thumb = page.getByRole("slider", { name: "Minimum age" });
  await page.getByRole("checkbox", { name: "Harlequin, 1" }).hover();
  const expectedBox = await thumb.boundingBox();

  await page.getByRole("checkbox", { name: "Female" }).click();
  await page.getByRole("checkbox", { name: "Harlequin, 0" }).waitFor();

  expect(await thumb.boundingBox()).toEqual(expectedBox);
});

test("a tap outside a filter sheet closes it", async ({ page, apiUrl }) => {
  await openAppAs(page, await createKeeper(apiUrl));
  await page.getByRole("button", { name: "Sex", exact: true }).click();

  await page.getByRole("button", { name: "Dismiss" }).click();

  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a price typed with a thousands separator filters the grid", async ({ page, apiUrl }) => {
  await seedTwoListings(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl));

  await page.getByRole("button", { name: "Price", exact: true }).click();
  await page.getByLabel("Minimum price").fill("$1,250");
  await page.getByRole("button", { name: "Show 1 gecko" }).click();

  await expect(getListingCards(page)).toHaveText([/\$1,480/]);
});

test("choosing the suggestion for an alias shows that morph", async ({ page, apiUrl }) => {
  await seedTwoListings(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl));

  await page.getByRole("searchbox").fill("lily white");
  await page.getByRole("button", { name: "Lilly White, Crested gecko", exact: true }).click();

  await expect(getListingCards(page)).toHaveText([/Lilly White/]);
});

test("Clear on an empty result shows every listing again", async ({ page, apiUrl }) => {
  await seedTwoListings(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl));
  await page.getByRole("searchbox").fill("axanthic");
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByRole("heading", { name: "No geckos match these filters" })).toBeVisible();

  await page.getByRole("button", { name: "Clear", exact: true }).click();

  await expect(getListingCards(page)).toHaveCount(2);
});

test("the scroll position on the second page survives a visit to a listing", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "plus" });
  await seedListing(breeder, { morphs: ["Pinstripe"] });
  for (let index = 0; index < 26; index++) await seedListing(breeder, { morphs: ["Flame"] });
  await openAppAs(page, await createKeeper(apiUrl));
  const oldestCard = page.getByRole("button", { name: /^Pinstripe, / });
  await getListingCards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(oldestCard).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  await oldestCard.click();
  await page.waitForURL("/l/*");
  await page.goBack();

  await expect(oldestCard).toBeInViewport();
});

test("the last filtered results show at launch while the server is unreachable", async ({ page, apiUrl }) => {
  await seedTwoListings(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl));
  await page.getByRole("searchbox").fill("harlequin");
  await page.getByRole("searchbox").press("Enter");
  await expect(getListingCards(page)).toHaveCount(1);

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(getListingCards(page)).toHaveText([/Harlequin/]);
});

test("Alert me on an empty result notifies of a matching new listing", async ({ page, apiUrl }) => {
  const breeder = await seedTwoListings(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl));
  await page.getByRole("searchbox").fill("axanthic");
  await page.getByRole("searchbox").press("Enter");
  await expect(page.getByRole("heading", { name: "No geckos match these filters" })).toBeVisible();
  await page.getByRole("button", { name: "Alert me" }).click();
  await expect(page.getByRole("button", { name: "Alert on" })).toBeVisible();

  await seedListing(breeder, { morphs: ["Axanthic"] });

  await expect(page.getByRole("button", { name: "Notifications, unread" })).toBeVisible({ timeout: 15_000 });
});

test("opening a saved search shows its results in Discover", async ({ page, apiUrl }) => {
  await seedTwoListings(apiUrl);
  const keeper = await createKeeper(apiUrl);
  await saveSearch(keeper, { morph: ["Harlequin"] });
  await openAppAs(page, keeper, "/me");
  await page.getByRole("button", { name: /^Saved searches/ }).click();

  await page.getByRole("button", { name: "Harlequin, 1 gecko available" }).click();

  await expect(getListingCards(page)).toHaveText([/Harlequin/]);
});
