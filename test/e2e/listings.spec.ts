import { expect, test } from "./support/fixtures";
import { seedListing, seedListings, setListingStatus } from "./support/listings";
import { seedAnimal } from "./support/records";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs } from "./support/users";

test("a breeder picks an animal and lists it at the price typed", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimal(breeder, { name: "Juniper" });
  await openAppAs(page, breeder, "/listings/new");

  await page.getByRole("button", { name: /^Juniper/ }).click();
  await page.getByRole("textbox", { name: "Price" }).fill("1.250,50");
  await page.getByRole("button", { name: "Currency, USD" }).click();
  await page.getByRole("searchbox").fill("euro");
  await page.getByRole("button", { name: "Euro" }).click();
  await page.getByRole("button", { name: "Publish listing" }).click();

  await expect(getVisibleText(page, "€1,250.50", { exact: true })).toBeVisible();
});

test("acceptance 6: a sixth listing on Free is blocked and Membership is offered", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedListings(breeder, 5);
  const animal = await seedAnimal(breeder);

  await openAppAs(page, breeder, `/listings/new?animalId=${animal.id}`);
  await expect(getVisibleText(page, "Free includes 5 active listings")).toBeVisible();
  await expect(page.getByRole("button", { name: "Publish listing" })).toBeHidden();
  await page.getByRole("button", { name: "See membership plans" }).click();

  await expect(page).toHaveURL("/membership?reason=listings");
});

test("a draft that the limit rejected is restored when there is room", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedListings(breeder, 4);
  await openAppAs(page, breeder, `/listings/new?animalId=${(await seedAnimal(breeder)).id}`);
  await page.getByRole("textbox", { name: "Price" }).fill("320");
  const fifthListing = await seedListing(breeder);
  await page.getByRole("button", { name: "Publish listing" }).click();
  await expect(page.getByRole("button", { name: "See membership plans" })).toBeVisible();

  await setListingStatus(breeder, fifthListing.id, "withdrawn");
  await page.reload();

  await expect(page.getByRole("textbox", { name: "Price" })).toHaveValue("320");
});

test("the detail screen shows an edited price", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, `/l/${(await seedListing(breeder)).id}`);

  await page.getByRole("button", { name: "Edit listing" }).click();
  await page.getByRole("textbox", { name: "Price" }).fill("$395");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getVisibleText(page, "$395", { exact: true })).toBeVisible();
});

test("Undo makes a sold listing available again", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedListing(breeder, { name: "Juniper" });
  await openAppAs(page, breeder, "/listings");
  await page.getByRole("button", { name: "Options for Juniper" }).click();
  await page.getByRole("button", { name: /^Mark sold/ }).click();
  await expect(page.getByRole("button", { name: /^Juniper.*Sold$/ })).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("button", { name: /^Juniper.*Available$/ })).toBeVisible();
});

test("Saved shows the current status of a saved listing", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const listing = await seedListing(breeder, { morphs: ["Flame"] });
  await openAppAs(page, await createKeeper(apiUrl), `/l/${listing.id}`);
  const saveResponse = page.waitForResponse((response) => response.url().endsWith(`/saved-listings/${listing.id}`));
  await page.getByRole("button", { name: "Save listing" }).click();
  await saveResponse;

  await setListingStatus(breeder, listing.id, "reserved");
  await page.goto("/saved");

  await expect(page.getByRole("button", { name: /^Flame.*Reserved$/ })).toBeVisible();
});
