import type { Locator, Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { disconnectFromApi } from "../e2e/support/connection";
import { test } from "../e2e/support/fixtures";
import { seedListing } from "../e2e/support/listings";
import { pickPhotos, uploadDemoImage } from "../e2e/support/photos";
import { fetchRecords, seedAnimal, seedAnimals } from "../e2e/support/records";
import { createBreeder, getDemoUser, openAppAs } from "../e2e/support/users";

const EIGHT_MORPHS = [
  "Lilly White",
  "Extreme Harlequin",
  "Full Pinstripe",
  "Super Dalmatian",
  "Tricolor",
  "Soft Scale",
  "66% het Axanthic",
  "pos het Phantom",
];

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name });
}

async function captureWhenVisible(locator: Locator, name: string): Promise<void> {
  await locator.waitFor();
  await captureScreen(locator.page(), `breeding/${name}`);
}

async function captureScrolledTo(locator: Locator, name: string): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureWhenVisible(locator, name);
}

async function openDemoAnimal(page: Page, apiUrl: string, name: string): Promise<void> {
  const breeder = await getDemoUser(apiUrl, "fern");
  const animal = (await fetchRecords(breeder)).animals.find((candidate) => candidate.name === name);
  await openAppAs(page, breeder, `/animals/${animal?.id}`);
}

test("animal list", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/animals");
  await captureWhenVisible(getButton(page, /^Atlas/), "list-grid");

  await getButton(page, "Show as list").click();
  await page.getByRole("checkbox", { name: /hatchlings/ }).click();
  await captureWhenVisible(getButton(page, "Show as grid"), "list-rows");

  await page.getByRole("searchbox").fill("python");
  await captureWhenVisible(page.getByText("No active animals match"), "list-no-match");
});

test("animal list without records", async ({ page, apiUrl }) => {
  const recordsUrl = `${apiUrl}/records*`;
  const response = Promise.withResolvers<void>();
  await page.route(recordsUrl, (route) => response.promise.then(() => route.fulfill({ status: 500 })));
  await openAppAs(page, await createBreeder(apiUrl), "/animals");
  await captureWhenVisible(page.getByRole("progressbar"), "list-loading");

  response.resolve();
  await captureWhenVisible(getButton(page, "Retry"), "list-error");

  await page.unroute(recordsUrl);
  await getButton(page, "Retry").click();
  await captureWhenVisible(page.getByText("Start your collection"), "list-empty");

  await page.goto("/animals/unknown");
  await captureWhenVisible(page.getByText("Animal not found"), "detail-not-found");
});

test("animal detail", async ({ page, apiUrl }) => {
  await openDemoAnimal(page, apiUrl, "Pearl");
  await captureWhenVisible(page.getByText("Crested gecko"), "detail");
  await captureScrolledTo(page.getByRole("heading", { name: "Offspring" }), "detail-family");

  await getButton(page, "More options").click();
  await captureWhenVisible(getButton(page, "Mark as sold"), "detail-menu");

  await openDemoAnimal(page, apiUrl, "Juniper");
  await captureScrolledTo(getButton(page, /^Dam, Pearl/), "detail-pedigree");
});

test("animal detail with awkward content", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const photoUrls = [(await uploadDemoImage(breeder)).url];
  const founder = await seedAnimal(breeder, { name: "Old Mother Willow", photoUrls });
  const granddam = await seedAnimal(breeder, { name: "보름달", damId: founder.id, externalSire: "Pangea’s Big Red" });
  const dam = await seedAnimal(breeder, { name: "Clementine", damId: granddam.id, photoUrls, morphs: EIGHT_MORPHS });
  const sire = await seedAnimal(breeder, { sex: "male", damId: founder.id });
  const name = "Her Royal Highness Marmalade of the Northern Canopy 게코하우스";
  const animal = await seedAnimal(breeder, { name, morphs: EIGHT_MORPHS, sireId: sire.id, damId: dam.id });
  await breeder.api.DELETE("/animals/{id}", { params: { path: { id: sire.id } } });

  await openAppAs(page, breeder, `/animals/${animal.id}`);
  await captureWhenVisible(page.getByText("Crested gecko"), "detail-awkward");
  await captureScrolledTo(getButton(page, /^Dam, Clementine/), "detail-awkward-pedigree");
});

test("animal editor", async ({ page, apiUrl }) => {
  await openDemoAnimal(page, apiUrl, "Pearl");
  await getButton(page, "Edit").click();
  await captureWhenVisible(getButton(page, "Save"), "editor");

  await getButton(page, /^Crested gecko/).click();
  await captureWhenVisible(getButton(page, "Another species"), "editor-species");
  await getButton(page, "Crested gecko, Selected").click();

  await getButton(page, "Add morph").click();
  await captureWhenVisible(page.getByRole("checkbox", { name: /^Sable/ }), "editor-morphs");
  await page.getByRole("searchbox").fill("axan");
  await captureWhenVisible(getButton(page, "Add “axan”"), "editor-morph-search");
  await getButton(page, "Done").click();

  await getButton(page, /, Dam/).click();
  await captureWhenVisible(page.getByRole("radio", { name: /^Juniper/ }), "editor-parent-picker");
  await page.getByRole("radio", { name: /^Juniper/ }).click();
  await page.getByRole("radio", { name: "Male", exact: true }).click();
  await getButton(page, "Save").click();
  await captureWhenVisible(page.getByText("This contradicts other records"), "editor-invalid");
});

test("pending edits", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimals(breeder, 29);
  await openAppAs(page, breeder, "/pending-edits");
  await captureWhenVisible(page.getByText("Everything is synced"), "edits-empty");

  const reconnect = await disconnectFromApi(page, apiUrl);
  await page.goto("/animals");
  await getButton(page, "Add animal").click();
  await pickPhotos(page);
  await page.getByRole("textbox", { name: "Name" }).fill("Clover");
  await captureWhenVisible(getButton(page, "Photo 1"), "editor-offline");
  await getButton(page, "Add to collection").click();
  await getButton(page, "Edit").click();
  await page.getByRole("textbox", { name: "Private notes" }).fill("12 g");
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();
  await captureWhenVisible(getButton(page, "Review"), "list-offline");
  await getButton(page, "Review").click();
  await captureWhenVisible(page.getByText("Changed notes"), "edits-pending");

  await seedAnimal(breeder);
  await reconnect();
  await captureWhenVisible(getButton(page, "Discard"), "edits-rejected");

  await page.goto("/animals/new");
  await captureWhenVisible(page.getByText(/^\d+ of 30$/), "editor-limit");
});

test("listed animal offline", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedListing(breeder, { morphs: ["Lilly White"] });
  await openAppAs(page, breeder, "/animals");
  await getButton(page, /^Juniper/).waitFor();
  await disconnectFromApi(page, apiUrl);
  await getButton(page, /^Juniper/).click();
  await captureWhenVisible(getButton(page, "View listing"), "detail-listed-offline");

  await getButton(page, "Edit").click();
  await page.getByRole("radio", { name: "Sold" }).click();
  await getButton(page, "Save").click();
  await captureWhenVisible(page.getByText("Juniper is listed for sale"), "editor-ends-listing");
});
