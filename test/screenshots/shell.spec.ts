import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { getDemoUser, openAppAs } from "../e2e/support/users";

test("unknown route", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/no/such/page");

  await expect(page.getByRole("heading", { name: "Nothing here" })).toBeVisible();
  await captureScreen(page, "shell/not-found");
});

test("a breeder's screen opened by a keeper", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/animals");

  await expect(page.getByRole("heading", { name: "This is for breeders" })).toBeVisible();
  await captureScreen(page, "shell/breeders-only");
});
