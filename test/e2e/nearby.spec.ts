import { expect, test } from "./support/fixtures";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs } from "./support/users";

const PORTLAND = { city: "Portland", lat: 45.52, lng: -122.68 };

test.beforeEach(async ({ apiUrl, context }) => {
  // Chromium denies every permission that is not granted here.
  await context.grantPermissions([]);
  await createBreeder(apiUrl, { ...PORTLAND, shopName: "Shop at 8 km", lat: 45.59 });
  await createBreeder(apiUrl, { ...PORTLAND, shopName: "Shop at 40 km", lat: 45.88 });
});

test("acceptance 8: a 25 km radius lists only the breeder 8 km away", async ({ page, context, apiUrl }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: PORTLAND.lat, longitude: PORTLAND.lng });
  await openAppAs(page, await createKeeper(apiUrl), "/nearby");
  await page.getByRole("radio", { name: "50 km" }).click();
  await expect(getVisibleText(page, /^Shop at/)).toHaveText(["Shop at 8 km", "Shop at 40 km"]);

  await page.getByRole("radio", { name: "25 km" }).click();

  await expect(getVisibleText(page, /^Shop at/)).toHaveText(["Shop at 8 km"]);
});

test("a typed city replaces a denied location", async ({ page, apiUrl }) => {
  await openAppAs(page, await createKeeper(apiUrl), "/nearby");
  await expect(getVisibleText(page, "Location access is off")).toBeVisible();

  await page.getByRole("button", { name: "Choose a city" }).click();
  await page.getByRole("searchbox").fill("Portland");
  await page.getByRole("button", { name: /^Portland, Oregon/ }).click();

  await expect(page.getByRole("heading", { name: "1 near Portland" })).toBeVisible();
});

test("an empty radius offers the next one", async ({ page, apiUrl }) => {
  await openAppAs(page, await createKeeper(apiUrl, { ...PORTLAND, lat: 46.2 }), "/nearby");

  await page.getByRole("button", { name: /^Search within 50 km/ }).click();

  await expect(getVisibleText(page, /^Shop at/)).toHaveText(["Shop at 40 km"]);
});

test("a count bubble leads to a breeder who shares a position", async ({ page, apiUrl }) => {
  await createBreeder(apiUrl, { ...PORTLAND, shopName: "Next Door", lat: 45.59 });
  await openAppAs(page, await createKeeper(apiUrl, PORTLAND), "/nearby");

  await page.getByRole("button", { name: "Map pin: 2 breeders" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Next Door/ })
    .click();

  await expect(page).toHaveURL(/\/b\/next-door$/);
});
