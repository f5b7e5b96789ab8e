import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { disconnectFromApi } from "./support/connection";
import { expect, test } from "./support/fixtures";
import { seedLargeCollection } from "./support/large-collection";
import { seedListing } from "./support/listings";
import { pickPhotos } from "./support/photos";
import { fetchRecords, patchAnimal, seedAnimal, seedAnimals } from "./support/records";
import { getVisibleText } from "./support/text";
import { createBreeder, openAppAs, type TestUser } from "./support/users";

async function openSyncedList(page: Page, breeder: TestUser): Promise<void> {
  await openAppAs(page, breeder, "/animals");
  await page.getByRole("searchbox").waitFor();
}

async function openEditor(page: Page, animalName: string): Promise<void> {
  await page.getByRole("button", { name: animalName }).click();
  await page.getByRole("button", { name: "Edit" }).click();
}

async function saveEditor(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^(Save|Add to collection)$/ }).click();
  await page.getByRole("heading", { name: "Pedigree" }).waitFor();
}

async function startNewAnimal(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "Add animal" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
}

test("a create whose response is lost is stored once", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/animals");
  await page.route(`${apiUrl}/animals/*`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await startNewAnimal(page, "Clover");

  const retryResponse = page.waitForResponse(`${apiUrl}/animals/*`);
  await saveEditor(page);

  expect((await retryResponse).status()).toBe(200);
  expect(await fetchRecords(breeder)).toMatchObject({ revision: 1, animals: [{ name: "Clover" }] });
});

test("records of a revision that a restore lost are replaced", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const lostAnimal = { ...(await seedAnimal(breeder, { name: "Restored" })), id: randomUUID(), name: "Lost" };
  const json = { ...(await fetchRecords(breeder)), syncToken: randomUUID(), animals: [lostAnimal] };
  await page.route(`${apiUrl}/records*`, (route) => route.fulfill({ json }));
  await openSyncedList(page, breeder);
  await page.unrouteAll();

  await page.reload();

  await expect(getVisibleText(page, /^(Lost|Restored)$/)).toHaveText(["Restored"]);
});

test("marking a listed animal sold offline asks first", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedListing(breeder);
  await openSyncedList(page, breeder);
  await disconnectFromApi(page, apiUrl);

  await page.getByRole("button", { name: "Juniper" }).click();
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Mark as sold" }).click();

  await expect(getVisibleText(page, "The listing will be marked as sold too.")).toBeVisible();
});

test("the later edit of each field wins when two devices edit one animal", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const animal = await seedAnimal(breeder);
  await openSyncedList(page, breeder);
  const reconnect = await disconnectFromApi(page, apiUrl);
  await openEditor(page, "Juniper");
  await page.getByRole("textbox", { name: "Name" }).fill("Earlier name");
  await page.getByRole("textbox", { name: "Private notes" }).fill("42 g");
  await saveEditor(page);
  await patchAnimal(breeder, animal.id, { name: "Later name" });

  await reconnect();

  await expect(page.getByRole("heading", { name: "Later name" })).toBeVisible();
  expect((await fetchRecords(breeder)).animals).toMatchObject([{ name: "Later name", notes: "42 g" }]);
});

test("an edit of a deleted animal stays until it is discarded", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const { id } = await seedAnimal(breeder);
  await openSyncedList(page, breeder);
  const reconnect = await disconnectFromApi(page, apiUrl);
  await openEditor(page, "Juniper");
  await page.getByRole("textbox", { name: "Private notes" }).fill("42 g");
  await saveEditor(page);
  await breeder.api.DELETE("/animals/{id}", { params: { path: { id } } });

  await reconnect();
  await page.goto("/pending-edits");
  await getVisibleText(page, "The record was deleted on another device.").waitFor();
  await page.getByRole("button", { name: "Discard" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Discard" }).click();

  await expect(page.getByRole("heading", { name: "Everything is synced" })).toBeVisible();
});

test("an edit that forms a cycle with another device's edit can be corrected", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const juniper = await seedAnimal(breeder);
  const pearl = await seedAnimal(breeder, { name: "Pearl" });
  await openSyncedList(page, breeder);
  const reconnect = await disconnectFromApi(page, apiUrl);
  await openEditor(page, "Juniper");
  await page.getByRole("textbox", { name: "Private notes" }).fill("42 g");
  await page.getByRole("button", { name: "Choose dam" }).click();
  await page.getByRole("radio", { name: "Pearl" }).click();
  await saveEditor(page);
  await patchAnimal(breeder, pearl.id, { damId: juniper.id });

  await reconnect();
  await page.getByRole("button", { name: "Review" }).click();
  await getVisibleText(page, "An animal can’t be its own ancestor.").waitFor();
  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByRole("button", { name: "Remove dam" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect
    .poll(() => fetchRecords(breeder))
    .toMatchObject({ animals: [{ damId: juniper.id }, { damId: null, notes: "42 g" }] });
});

test("an animal that meets the limit on replay is saved once there is room", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimals(breeder, 29);
  await openSyncedList(page, breeder);
  const reconnect = await disconnectFromApi(page, apiUrl);
  await startNewAnimal(page, "Clover");
  await saveEditor(page);
  const lastAllowedAnimal = await seedAnimal(breeder);

  await reconnect();
  await page.getByRole("button", { name: "Review" }).click();
  await getVisibleText(page, "You’ve reached your plan’s animal limit.").waitFor();
  await patchAnimal(breeder, lastAllowedAnimal.id, { status: "sold" });
  await page.getByRole("button", { name: "Retry" }).click();

  await expect.poll(async () => (await fetchRecords(breeder)).animals.at(-1)?.name).toBe("Clover");
});

test("a photo picked offline is uploaded after a restart", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimal(breeder);
  await openSyncedList(page, breeder);
  const reconnect = await disconnectFromApi(page, apiUrl);
  await openEditor(page, "Juniper");
  await pickPhotos(page);
  await page.getByRole("button", { name: "Photo 1" }).waitFor();
  await saveEditor(page);

  await page.reload();
  await page.getByRole("button", { name: "Photo 1 of 1" }).waitFor();
  await reconnect();

  await expect.poll(async () => (await fetchRecords(breeder)).animals[0]?.photos).toHaveLength(1);
});

test("the oldest of 3,000 animals can be picked as a sire after an offline restart", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "pro" });
  const oldestAnimal = await seedLargeCollection(page, breeder, { animalCount: 3_000, eggCount: 5_000 });
  await openSyncedList(page, breeder);
  const reconnect = await disconnectFromApi(page, apiUrl);
  await page.reload();
  await page.getByRole("heading", { name: "3,000 animals" }).waitFor();

  await startNewAnimal(page, "Clover");
  await page.getByRole("button", { name: "Choose sire" }).click();
  await page.getByRole("searchbox").fill("zeus");
  await page.getByRole("radio", { name: "Zeus" }).click();
  await saveEditor(page);
  await reconnect();

  await expect.poll(async () => (await fetchRecords(breeder)).animals.at(-1)?.sireId).toBe(oldestAnimal.id);
});

test("the sync after one edit transfers only that animal", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimals(breeder, 5);
  await seedAnimal(breeder, { name: "Clover" });
  await openSyncedList(page, breeder);
  await openEditor(page, "Clover");
  await page.getByRole("textbox", { name: "Private notes" }).fill("42 g");

  const syncResponse = page
    .waitForResponse(`${apiUrl}/animals/*`)
    .then(() => page.waitForResponse(`${apiUrl}/records*`));
  await saveEditor(page);

  expect(await (await syncResponse).json()).toMatchObject({ animals: [{ name: "Clover", notes: "42 g" }] });
});
