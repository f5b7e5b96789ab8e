import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { pickPhotos } from "./support/photos";
import { fetchRecords, seedAnimal, seedAnimals, seedClutch, seedPairing } from "./support/records";
import { createBreeder, openAppAs } from "./support/users";

const FREE_ANIMAL_LIMIT = 30;

async function markFirstEgg(page: Page, status: "hatched" | "infertile"): Promise<void> {
  await page.getByRole("button", { name: /^Egg 1,/ }).click();
  await page.getByRole("button", { name: `Mark ${status}` }).click();
  await expect(page.getByRole("button", { name: "Dismiss" })).toBeHidden();
}

test("acceptance 1: a new account sees empty states and no sample records", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl));
  await expect(page.getByRole("heading", { name: "No geckos listed yet" })).toBeVisible();

  await page.getByRole("tab", { name: "Breeding" }).click();

  await expect(page.getByRole("heading", { name: "Start with a pair" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Animals|Pairings|Clutches|Egg tray), 0,/ })).toHaveCount(4);
});

test("acceptance 3: 2 eggs laid 2025-05-01 with 60 days of incubation are due 2025-06-30", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedPairing(breeder, { season: 2025 });
  await openAppAs(page, breeder, "/eggs");

  await page.getByRole("button", { name: "New clutch" }).click();
  await page.getByLabel("Lay date").fill("2025-05-01");
  await page.getByRole("button", { name: "Add 2 eggs to the tray" }).click();

  await expect(page.getByRole("heading", { name: "Due Jun 30, 2025" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Egg \d,/ })).toHaveCount(2);
});

test("acceptance 4: a hatched egg becomes an animal with the pairing's sire and dam", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const pairing = await seedPairing(breeder, { season: 2025 });
  await seedClutch(breeder, { pairingId: pairing.id, laidOn: "2025-05-01", eggCount: 1 });
  await openAppAs(page, breeder, "/eggs");

  await markFirstEgg(page, "hatched");

  const expectedHatchling = { name: "25-AP-1-1", sex: "unsexed", sireId: pairing.maleId, damId: pairing.femaleId };
  await expect
    .poll(() => fetchRecords(breeder))
    .toMatchObject({
      eggs: [{ status: "hatched" }],
      animals: expect.arrayContaining([expect.objectContaining(expectedHatchling)]),
    });
});

test("a hatchling takes a name, its real date, a predicted morph and a photo", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const sire = await seedAnimal(breeder, { name: "Atlas", sex: "male", morphs: ["Axanthic", "Lilly White"] });
  const pairing = await seedPairing(breeder, { maleId: sire.id });
  await seedClutch(breeder, { pairingId: pairing.id, laidOn: "2025-05-01" });
  await openAppAs(page, breeder, "/eggs");
  await markFirstEgg(page, "hatched");

  await page.getByRole("textbox", { name: "Name" }).fill("Sprout");
  await page.getByLabel("Hatch date").fill("2025-07-04");
  await page.getByRole("radio", { name: /^Lilly White, het Axanthic/ }).click();
  await pickPhotos(page);
  await page.getByRole("button", { name: "Photo 1" }).waitFor();
  await page.getByRole("button", { name: "Done" }).click();

  await expect
    .poll(async () => (await fetchRecords(breeder)).animals.find((animal) => animal.name === "Sprout"))
    .toMatchObject({ hatchDate: "2025-07-04", morphs: ["Lilly White", "het Axanthic"], photos: [{}] });
});

test("Undo puts an egg that was marked infertile back in the tray", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedClutch(breeder, { laidOn: "2025-05-01" });
  await openAppAs(page, breeder, "/eggs");
  await markFirstEgg(page, "infertile");
  await expect(page.getByRole("radio", { name: "Lost 1" })).toBeVisible();

  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByRole("radio", { name: "Incubating 2" })).toBeVisible();
});

test("undoing a hatch from the edited hatchling returns to the tray with the egg", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedClutch(breeder, { laidOn: "2025-05-01" });
  await openAppAs(page, breeder, "/eggs");
  await markFirstEgg(page, "hatched");
  await page.getByRole("textbox", { name: "Name" }).fill("Sprout");

  await page.getByRole("button", { name: "Undo hatch" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Undo hatch" }).click();

  await expect(page.getByRole("radio", { name: "Incubating 2" })).toBeVisible();
});

test("at the animal limit an egg offers Membership instead of hatching", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedClutch(breeder, { laidOn: "2025-05-01" });
  await seedAnimals(breeder, FREE_ANIMAL_LIMIT - 2);
  await openAppAs(page, breeder, "/eggs");

  await page.getByRole("button", { name: /^Egg 1,/ }).click();

  await expect(page.getByRole("button", { name: "See membership plans" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Mark hatched" })).toBeHidden();
});

test("two Lilly Whites can be paired after the lethal warning", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const male = await seedAnimal(breeder, { name: "Birch", sex: "male", morphs: ["Lilly White"] });
  const female = await seedAnimal(breeder, { morphs: ["Lilly White"] });
  await openAppAs(page, breeder, `/pairings/new?maleId=${male.id}&femaleId=${female.id}`);

  await page.getByRole("button", { name: "Save pairing" }).click();
  const warning = page.getByRole("alertdialog", { name: "Super Lilly White is lethal" });
  await warning.getByRole("button", { name: "Save anyway" }).click();

  await expect
    .poll(() => fetchRecords(breeder))
    .toMatchObject({ pairings: [{ maleId: male.id, femaleId: female.id }] });
});

test("deleting a pairing deletes its clutches after a confirmation that counts them", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const { pairingId } = await seedClutch(breeder, { laidOn: "2025-05-01" });
  await seedClutch(breeder, { pairingId, laidOn: "2025-06-01", eggCount: 1 });
  await openAppAs(page, breeder, `/pairings/${pairingId}`);

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Delete pairing" }).click();
  const confirmation = page.getByRole("alertdialog").filter({ hasText: "2 clutches with 3 eggs" });
  await confirmation.getByRole("button", { name: "Delete" }).click();

  await expect
    .poll(() => fetchRecords(breeder))
    .toMatchObject({ clutches: [{ isDeleted: true }, { isDeleted: true }] });
});
