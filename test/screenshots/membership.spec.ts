import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { createKeeper, getDemoUser, openAppAs } from "../e2e/support/users";

const OUTCOME_TEXTS = [
  ["cancelled", "Purchase canceled"],
  ["failed", "The store couldn’t complete that"],
  ["unavailable", "Purchases aren’t available"],
] as const;

test("at the listing limit", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "dune"), "/membership?reason=listings");
  await expect(page.getByRole("heading", { name: "Lamella Free" })).toBeVisible();
  await captureScreen(page, "membership/listing-limit");

  await page.getByRole("button", { name: "Restore purchases" }).click();
  await expect(page.getByText("We found no subscription")).toBeVisible();
  await captureScreen(page, "membership/nothing-to-restore");
});

for (const [status, text] of OUTCOME_TEXTS) {
  test(`purchase ${status}`, async ({ page, apiUrl }) => {
    await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/membership");
    await page.getByRole("heading", { name: "Lamella Plus" }).waitFor();
    await page.evaluate((purchaseStatus) => (lamellaFakes.billing.purchaseStatus = purchaseStatus), status);
    await page.getByRole("button", { name: "Switch to Pro" }).click();

    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `membership/${status}`);
  });
}

test("purchase succeeded", async ({ page, apiUrl }) => {
  await openAppAs(page, await createKeeper(apiUrl), "/membership");
  await page.getByRole("button", { name: "Subscribe to Plus" }).click();

  await expect(page.getByText("Renews")).toBeVisible();
  await captureScreen(page, "membership/succeeded");
});

test("loading", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/membership`, () => undefined);
  await openAppAs(page, await getDemoUser(apiUrl, "ember"), "/membership");

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "membership/loading");
});

test("error", async ({ page, apiUrl }) => {
  const json = { code: "database_unavailable", message: "" };
  await page.route(`${apiUrl}/membership`, (route) => route.fulfill({ status: 503, json }));
  await openAppAs(page, await getDemoUser(apiUrl, "ember"), "/membership");

  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "membership/error");
});
