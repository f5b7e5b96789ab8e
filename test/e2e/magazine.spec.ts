import { expect, test } from "./support/fixtures";
import { pickPhotos } from "./support/photos";
import { seedReview } from "./support/reviews";
import { submitCredentials } from "./support/sign-in";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs } from "./support/users";

test("acceptance 7: a breeder cannot review their own page", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/b/fern-hollow");

  await expect(page.getByRole("button", { name: "Edit page" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Write review" })).toHaveCount(0);
});

test("acceptance 10: a shared link opens that breeder's page", async ({ page, otherPage, apiUrl }) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openAppAs(page, await createBreeder(apiUrl), "/b/fern-hollow");
  await page.getByRole("button", { name: "Share link" }).click();
  await page.getByRole("button", { name: "Copy link" }).click();
  await page.getByRole("button", { name: "Copied" }).waitFor();
  const sharedUrl = new URL(await page.evaluate(() => navigator.clipboard.readText()));

  // A phone hands the link's path to the app; the preview has an origin of its own.
  await otherPage.goto(sharedUrl.pathname);

  await expect(otherPage.getByRole("heading", { name: "Fern Hollow" })).toBeVisible();
});

test("signing in from the page returns to it", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await seedReview(keeper, await createBreeder(apiUrl));
  await page.goto("/b/fern-hollow");

  await page.getByRole("button", { name: "Chat", exact: true }).click();
  await submitCredentials(page, "Sign in", keeper.account.email);

  await expect(page.getByRole("button", { name: "Edit review" })).toBeVisible();
  await expect(page).toHaveURL("/b/fern-hollow");
});

test("a saved review shows on the page", async ({ page, apiUrl }) => {
  await createBreeder(apiUrl);
  await openAppAs(page, await createKeeper(apiUrl), "/b/fern-hollow");

  await page.getByRole("button", { name: "Write review" }).click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page.getByRole("textbox", { name: "Your review" }).fill("Calm and healthy.");
  await page.getByRole("button", { name: "Save review" }).click();

  await expect(page.getByLabel("Mina, 4 stars, Today, Your review, Calm and healthy.")).toBeVisible();
  await expect(getVisibleText(page, "4.0 · 1 review")).toBeVisible();
});

test("a review deleted in its editor leaves the page", async ({ page, apiUrl }) => {
  const keeper = await createKeeper(apiUrl);
  await seedReview(keeper, await createBreeder(apiUrl));
  await openAppAs(page, keeper, "/b/fern-hollow");
  await page.getByRole("button", { name: "Edit review" }).click();
  await page.getByRole("radio", { name: "1 star" }).click();

  await page.getByRole("button", { name: "Delete review" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(getVisibleText(page, "Bought from Fern Hollow?")).toBeVisible();
});

test("the owner's edits complete their steps of the checklist", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/b/fern-hollow");

  await page.getByRole("button", { name: "Add a cover photo" }).click();
  await pickPhotos(page);
  await page.getByRole("button", { name: "Photo 1" }).waitFor();
  await page.getByRole("textbox", { name: "Our story" }).fill("It began with one crestie.");
  await page.getByRole("switch", { name: "Local pickup" }).click();
  await page.getByRole("button", { name: "Save page" }).click();

  await expect(page.getByRole("progressbar", { name: "3 of 4 done" })).toBeVisible();
});
