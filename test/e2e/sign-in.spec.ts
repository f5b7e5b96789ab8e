import { expect, test } from "./support/fixtures";
import { pickPhotos } from "./support/photos";
import { enterMailedCode, submitCredentials } from "./support/sign-in";
import { getVisibleText } from "./support/text";
import { createKeeper, openAppAs } from "./support/users";

test("a new breeder's profile setup shows on the Me tab", async ({ page }) => {
  await page.goto("/me");
  await page.getByRole("button", { name: "Create an account" }).click();
  await submitCredentials(page, "Create account", "nora@example.com");

  await pickPhotos(page);
  await page.getByRole("button", { name: "Change photo" }).waitFor();
  await page.getByRole("textbox", { name: "Display name" }).fill("Nora");
  await page.getByRole("switch", { name: "I am a breeder" }).click();
  await page.getByRole("textbox", { name: "Shop name" }).fill("Isar Geckos");
  await page.getByRole("button", { name: "Choose your area" }).click();
  await page.getByRole("searchbox", { name: "Search for a city" }).fill("Munchen");
  await page.getByRole("button", { name: "Munich, Bavaria, Germany" }).click();
  await page.getByRole("button", { name: "Start exploring" }).click();

  await expect(getVisibleText(page, "Isar Geckos · Munich, Bavaria")).toBeVisible();
});

test("a code for an unknown address leads to profile setup", async ({ page, apiUrl }) => {
  await page.goto("/");

  await page.getByRole("textbox", { name: "E-mail" }).fill("mina@example.com");
  await page.getByRole("button", { name: "E-mail me a code" }).click();
  await enterMailedCode(page, apiUrl);

  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
});

test("a forgotten password is replaced after a sign-in by code", async ({ page, apiUrl }) => {
  const { email } = (await createKeeper(apiUrl)).account;
  await page.goto("/");

  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "E-mail me a code" }).click();
  await enterMailedCode(page, apiUrl);
  await page.getByLabel("New password").fill("lilly white axanthic");
  await page.getByRole("button", { name: "Save password" }).click();
  await page.getByRole("heading", { name: "Discover" }).waitFor();

  const data = { email, password: "lilly white axanthic" };
  await expect(await page.request.post(`${apiUrl}/auth/sign-in`, { data })).toBeOK();
});

test("a refused token leads to Sign in", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await keeper.api.POST("/auth/sign-out");

  await openAppAs(page, keeper);

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});
