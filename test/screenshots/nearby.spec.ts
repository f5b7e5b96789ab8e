import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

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
