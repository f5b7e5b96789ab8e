import { expect, test } from "./support/fixtures";
import { createKeeper, PASSWORD } from "./support/users";

test("signing in by password opens Discover", async ({ page, apiUrl }) => {
  const { account } = await createKeeper(apiUrl);
  await page.goto("/");

  await page.getByRole("textbox", { name: "E-mail" }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(page.getByRole("heading", { name: "Discover" })).toBeVisible();
});
