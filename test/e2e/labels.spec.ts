import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { disconnectFromApi } from "./support/connection";
import { expect, test } from "./support/fixtures";
import { seedLargeCollection } from "./support/large-collection";
import { seedListing } from "./support/listings";
import {
  AWKWARD_LABEL_FIELDS,
  decodeQrCodes,
  openPrintedDocument,
  scanPrintedPages,
  selectPaper,
} from "./support/printing";
import { patchAnimal, patchEgg, seedAnimal, seedAnimals, seedClutch } from "./support/records";
import { submitCredentials } from "./support/sign-in";
import { getVisibleText } from "./support/text";
import { createBreeder, createKeeper, openAppAs, type TestUser } from "./support/users";

/** Each count fills one page and starts a second. */
const PAPER_CASES = [
  { paperName: "Avery 5160", labelCount: 31, sizeMm: [216, 279] },
  { paperName: "Avery L7160", labelCount: 22, sizeMm: [210, 297] },
  { paperName: "DYMO 30252", labelCount: 2, sizeMm: [89, 28] },
  { paperName: "Brother DK-1209", labelCount: 2, sizeMm: [62, 29] },
  { paperName: "Thermal 50 × 30", labelCount: 2, sizeMm: [50, 30] },
];

function openLabels(page: Page, breeder: TestUser, animals: { id: string }[]): Promise<void> {
  return openAppAs(page, breeder, `/labels?animalIds=${animals.map((animal) => animal.id).join()}`);
}

test("acceptance 12: a hatchling's label reaches the print dialog", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const [eggId = ""] = (await seedClutch(breeder, { laidOn: "2025-05-01" })).eggIds;
  await patchEgg(breeder, eggId, { status: "hatched", hatchedOn: "2025-06-30", hatchlingName: "Sprout" });
  await patchAnimal(breeder, eggId, { morphs: ["Lilly White"] });
  await openAppAs(page, breeder, "/breeding");
  await page.getByRole("button", { name: /^Labels/ }).click();
  await page.getByRole("button", { name: "This season’s hatchling" }).click();

  const printedDocument = await openPrintedDocument(page);

  const expectedLines = ["Sprout", "Lilly White", "Unsexed · Hatched Jun 30, 2025", "Atlas × Pearl"];
  await expect(printedDocument.locator("text")).toHaveText(expectedLines);
  expect(await scanPrintedPages(printedDocument)).toMatchObject([{ qrTexts: [`${apiUrl}/a/${eggId}`] }]);
});

for (const { paperName, labelCount, sizeMm } of PAPER_CASES) {
  test(`${paperName} prints at its page size, and every QR code decodes at 203 dpi`, async ({ page, apiUrl }) => {
    const breeder = await createBreeder(apiUrl, { tier: "plus" });
    const animals = await seedAnimals(breeder, labelCount);
    await openLabels(page, breeder, animals);
    await selectPaper(page, paperName);

    const printedPages = await scanPrintedPages(await openPrintedDocument(page));

    const expectedUrls = animals.map((animal) => `${apiUrl}/a/${animal.id}`);
    expect(printedPages).toMatchObject([{ sizeMm }, { sizeMm }]);
    expect(printedPages.flatMap(({ qrTexts }) => qrTexts).sort()).toEqual(expectedUrls.sort());
  });
}

test("awkward text stays within the printable width of the narrowest paper", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openLabels(page, breeder, await Promise.all(AWKWARD_LABEL_FIELDS.map((fields) => seedAnimal(breeder, fields))));
  await selectPaper(page, "Thermal 50 × 30");

  const printedDocument = await openPrintedDocument(page);

  const rightEdgesMm = await printedDocument
    .locator("text")
    .evaluateAll((lines: SVGTextElement[]) => lines.map((line) => line.getBBox().x + line.getBBox().width));
  expect(Math.max(...rightEdgesMm)).toBeLessThan(49);
});

test("markup in a name prints as text, also offline", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openLabels(page, breeder, [await seedAnimal(breeder, { name: "<b>A&amp;B" })]);
  await page.getByRole("img", { name: /QR code$/ }).waitFor();
  await disconnectFromApi(page, apiUrl);

  const printedDocument = await openPrintedDocument(page);

  await expect(printedDocument.locator("text").first()).toHaveText("<b>A&amp;B");
});

test("a job that starts at the last label continues on the next sheet", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openLabels(page, breeder, await seedAnimals(breeder, 3));
  await page.getByRole("button", { name: /^Start at/ }).click();
  await page.getByRole("radio", { name: /^Label 30,/ }).click();
  await page.getByRole("button", { name: "Done" }).click();

  const printedPages = await scanPrintedPages(await openPrintedDocument(page));

  expect(printedPages.map(({ qrTexts }) => qrTexts.length)).toEqual([1, 2]);
});

test("the preview of 500 labels draws only those near the screen", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "pro" });
  await seedLargeCollection(page, breeder, { animalCount: 500, eggCount: 10 });
  await openAppAs(page, breeder, "/labels");
  await page.getByRole("button", { name: "Choose animals" }).click();

  await page.getByRole("button", { name: "Select all 500" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getVisibleText(page, "17 pages")).toBeVisible();
  expect(await page.getByRole("img", { name: /QR code$/ }).count()).toBeLessThan(20);
});

test("a saved image has the QR code of the chosen label", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const secondAnimal = await seedAnimal(breeder);
  await openLabels(page, breeder, [await seedAnimal(breeder), secondAnimal]);
  await page.getByRole("button", { name: "Save image" }).click();
  await page.getByRole("button", { name: "Next label" }).click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Save or share" }).click();

  const image = await readFile(await (await download).path());
  expect(await decodeQrCodes(image)).toEqual([`${apiUrl}/a/${secondAnimal.id}`]);
});

test("the owner's scan of an unhatched egg opens its clutch offline", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const clutch = await seedClutch(breeder, { laidOn: "2025-05-01" });
  await openAppAs(page, breeder, "/animals");
  await getVisibleText(page, "Atlas").waitFor();
  await disconnectFromApi(page, apiUrl);

  await page.goto(`/a/${clutch.eggIds[0]}`);

  await expect(page).toHaveURL(`/clutches/${clutch.id}`);
});

test("a signed-out owner's scan opens the animal after Sign in", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const animal = await seedAnimal(breeder);
  await page.goto(`/a/${animal.id}`);

  await page.getByRole("button", { name: "Sign in" }).click();
  await submitCredentials(page, "Sign in", breeder.account.email);

  await expect(page).toHaveURL(`/animals/${animal.id}`);
});

test("another user's scan shows the listing", async ({ page, apiUrl }) => {
  const listing = await seedListing(await createBreeder(apiUrl), { description: "Eats well." });

  await openAppAs(page, await createKeeper(apiUrl), `/a/${listing.animalId}`);

  await expect(getVisibleText(page, "Eats well.")).toBeVisible();
});
