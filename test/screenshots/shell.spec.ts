import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { getDemoUser, openAppAs } from "../e2e/support/users";

test("unknown route", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/no/such/page");

  await expect(page.getByRole("heading", { name: "Nothing here" })).toBeVisible();
  await captureScreen(page, "shell/not-found");
});
