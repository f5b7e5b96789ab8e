import { captureScreen } from "./capture-screen";
import { test } from "../e2e/support/fixtures";
import { createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

test("inbox", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/notifications");
  await page.getByText("Mark all as read").waitFor();
  await captureScreen(page, "notifications/inbox");
});

test("empty inbox, and a denied permission", async ({ page, apiUrl }) => {
  await openAppAs(page, await createKeeper(apiUrl), "/notifications");
  await page.getByText("All quiet").waitFor();
  await captureScreen(page, "notifications/inbox-empty");

  await page.evaluate(() => (lamellaFakes.push.promptResult = "denied"));
  await page.getByRole("button", { name: "Choose notifications" }).click();
  await page.getByRole("button", { name: "Allow notifications" }).click();
  await page.getByText("Alerts are off on this phone").waitFor();
  await captureScreen(page, "notifications/settings-denied");
});

test("settings", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "keeper"), "/settings/notifications");
  await page.getByText("Daily stories").waitFor();
  await captureScreen(page, "notifications/settings-undetermined");

  await page.getByRole("button", { name: "Allow notifications" }).click();
  await page.getByText("Alerts are on").waitFor();
  await captureScreen(page, "notifications/settings");
});
