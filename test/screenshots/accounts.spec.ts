import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { enterMailedCode, submitCredentials } from "../e2e/support/sign-in";
import { createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

const SCREENS = [
  { name: "me-breeder", userKey: "fern", path: "/me", text: "My magazine page" },
  { name: "me-keeper", userKey: "keeper", path: "/me", text: "Saved searches" },
  { name: "profile", userKey: "fern", path: "/settings/profile", text: "Change photo" },
  { name: "password", userKey: "fern", path: "/settings/password", text: "Change your password" },
  { name: "display", userKey: "fern", path: "/settings/display", text: "Kilometers" },
  { name: "about", userKey: "fern", path: "/settings/about", text: "GeoNames" },
  { name: "delete-account", userKey: "fern", path: "/settings/delete-account", text: "What stays" },
];

for (const { name, userKey, path, text } of SCREENS) {
  test(name, async ({ page, apiUrl }) => {
    await openAppAs(page, await getDemoUser(apiUrl, userKey), path);

    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `accounts/${name}`);
  });
}

test("sign in", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await captureScreen(page, "accounts/sign-in");

  await submitCredentials(page, "Sign in", "keeper@example.com", "wrong password");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "accounts/sign-in-refused");
});

test("sign up and profile setup", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Create an account" }).click();
  await submitCredentials(page, "Create account", "new@", "short");
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await captureScreen(page, "accounts/sign-up-invalid");

  await submitCredentials(page, "Create account", "new@example.com");
  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
  await captureScreen(page, "accounts/profile-setup");
});

test("forgotten password", async ({ page, apiUrl }) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "E-mail" }).fill("ruth@example.com");
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await captureScreen(page, "accounts/reset-request");

  await page.getByRole("button", { name: "E-mail me a code" }).click();
  await page.getByRole("textbox", { name: "Code" }).fill("482");
  await captureScreen(page, "accounts/code");

  await page.getByRole("textbox", { name: "Code" }).fill("482913");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "accounts/code-wrong");

  await enterMailedCode(page, apiUrl);
  await expect(page.getByRole("heading", { name: "Choose a new password" })).toBeVisible();
  await captureScreen(page, "accounts/new-password");
});

test("city picker", async ({ page, context, apiUrl }) => {
  await context.grantPermissions([]);
  await openAppAs(page, await createKeeper(apiUrl), "/settings/profile");
  await page.getByRole("button", { name: "Choose your area" }).click();
  await page.getByRole("button", { name: "Use my location" }).click();
  await expect(page.getByRole("button", { name: "Open Settings" })).toBeVisible();
  await captureScreen(page, "accounts/city-denied");

  await page.getByRole("searchbox", { name: "Search for a city" }).fill("port");
  await expect(page.getByText("Oregon, United States")).toBeVisible();
  await captureScreen(page, "accounts/city-matches");

  await page.getByRole("searchbox", { name: "Search for a city" }).fill("Geckoville");
  await expect(page.getByText("No city found")).toBeVisible();
  await captureScreen(page, "accounts/city-no-match");
});

test("breeder role off", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "ember"), "/settings/profile");
  await page.getByRole("switch", { name: "I am a breeder" }).click();

  await captureScreen(page, "accounts/profile-role-off");
});

test("long name offline, and sign-out", async ({ page, apiUrl }) => {
  const displayName = "게코하우스 Maximiliana Featherstonehaugh-Cholmondeley the Third";
  const city = "Santa Cruz de la Sierra, Santa Cruz Department";
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await openAppAs(page, await createKeeper(apiUrl, { displayName, city, tier: "pro" }), "/me");
  await expect(page.getByRole("status").filter({ hasText: "You’re offline" })).toBeVisible();
  await captureScreen(page, "accounts/me-long-name-offline");

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "accounts/sign-out");
});
