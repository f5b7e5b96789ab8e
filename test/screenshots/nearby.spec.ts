import { captureScreen, captureWithText } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { createBreeder, createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

test("nearby breeders", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/nearby");
  await expect(page.getByRole("heading", { name: "4 near Portland" })).toBeVisible();
  await captureScreen(page, "nearby/map");

  await page.getByRole("button", { name: "Map pin: Ember Scale" }).click();
  await captureScreen(page, "nearby/pin-selected");

  await page.getByRole("radio", { name: "100 km" }).click();
  await page.getByRole("button", { name: "Expand the list" }).click();
  await expect(page.getByRole("button", { name: /^Velvet Tail Geckos/ })).toBeVisible();
  await captureScreen(page, "nearby/list-expanded");
});

test("nearby with overlapping pins", async ({ page, apiUrl }) => {
  const denver = { city: "Denver", lat: 39.74, lng: -104.98 };
  const towns = [
    { lat: 39.78, lng: -104.9, shopNames: ["Aspen", "Bluestem", "Cinder", "Dusk", "Elm", "Flint", "Granite", "Heath"] },
    { lat: 39.65, lng: -105.1, shopNames: ["Red Rocks", "Front Range Crested and Gargoyle", "Mile High"] },
    { lat: 39.87, lng: -105.1, shopNames: ["Flatiron"] },
  ];
  for (const { shopNames, ...position } of towns) {
    for (const name of shopNames) await createBreeder(apiUrl, { ...denver, ...position, shopName: `${name} Geckos` });
  }
  await openAppAs(page, await createKeeper(apiUrl, denver), "/nearby");
  await captureWithText(page, "12 near Denver", "nearby/clusters");

  await page.getByRole("button", { name: "Map pin: 3 breeders" }).click();
  await captureWithText(page, "3 breeders here", "nearby/cluster-sheet");

  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Map pin: 8 breeders" }).click();
  await captureWithText(page, "8 breeders here", "nearby/cluster-sheet-long");
});

test("nearby in miles", async ({ page, apiUrl }) => {
  const preferences = JSON.stringify({ state: { distanceUnit: "mi" }, version: 1 });
  await page.addInitScript((value) => localStorage.setItem("lamella\\preferences", value), preferences);
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/nearby");
  await expect(page.getByText("5 mi", { exact: true })).toBeVisible();
  await captureScreen(page, "nearby/miles");
});

test("nearby with an empty radius", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "jonah"), "/nearby");
  await expect(page.getByText("No breeders this close yet")).toBeVisible();
  await captureScreen(page, "nearby/empty");
});

test("nearby loading", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/nearby-breeders?*`, () => undefined);
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/nearby");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen(page, "nearby/loading");
});

test("nearby error", async ({ page, apiUrl }) => {
  const json = { code: "database_unavailable", message: "" };
  await page.route(`${apiUrl}/nearby-breeders?*`, (route) => route.fulfill({ status: 503, json }));
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/nearby");
  await expect(page.getByText("This didn’t load")).toBeVisible();
  await captureScreen(page, "nearby/error");
});

test("nearby with location denied", async ({ page, context, apiUrl }) => {
  await context.grantPermissions([]);
  await openAppAs(page, await createKeeper(apiUrl), "/nearby");
  await expect(page.getByText("Location access is off")).toBeVisible();
  await captureScreen(page, "nearby/location-denied");
});
