import { expect, test } from "./support/fixtures";
import { submitCredentials } from "./support/sign-in";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs } from "./support/users";

test("an unreachable server shows the banner over the cached profile", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());

  await openAppAs(page, await createBreeder(apiUrl), "/me");

  await expect(page.getByRole("status").filter({ hasText: "You’re offline" })).toBeVisible();
  await expect(getVisibleText(page, "Fern Hollow")).toBeVisible();
});

test("the next user after a sign-out starts on Discover", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await openAppAs(page, await createBreeder(apiUrl), "/me");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await submitCredentials(page, "Sign in", keeper.account.email);

  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
});

test("a deleted account cannot sign in", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/settings/delete-account");

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
  await submitCredentials(page, "Sign in", breeder.account.email);

  await expect(getVisibleText(page, "That e-mail and password don’t match.")).toBeVisible();
});

test("the device's position becomes the profile's area", async ({ page, context, apiUrl }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 45.53712, longitude: -122.65031 });
  await openAppAs(page, await createKeeper(apiUrl), "/me");

  await page.getByRole("button", { name: "Edit profile" }).click();
  await page.getByRole("button", { name: "Choose your area" }).click();
  await page.getByRole("button", { name: "Use my location" }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.waitForURL("/me");

  await expect(getVisibleText(page, "Portland, Oregon")).toBeVisible();
});
