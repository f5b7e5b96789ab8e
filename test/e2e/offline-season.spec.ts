import type { Page } from "@playwright/test";

import { disconnectFromApi } from "./support/connection";
import { expect, test } from "./support/fixtures";
import { fetchRecords } from "./support/records";
import { getVisibleText } from "./support/text";
import { createBreeder, openAppAs } from "./support/users";

async function addAnimal(page: Page, name: string, sex: "male" | "female"): Promise<void> {
  await page.goto(`/animals/new?sex=${sex}`);
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("button", { name: "Add to collection" }).click();
  await expect(page).not.toHaveURL(/new/);
}

async function addPairing(page: Page, maleName: string, femaleName: string): Promise<void> {
  await page.goto("/pairings/new");
  await page.getByRole("button", { name: "Choose a male" }).click();
  await page.getByRole("radio", { name: maleName }).click();
  await page.getByRole("button", { name: "Choose a female" }).click();
  await page.getByRole("radio", { name: femaleName }).click();
  await page.getByRole("button", { name: "Save pairing" }).click();
}

async function addClutchToOpenPairing(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Add a clutch" }).click();
  await page.getByRole("button", { name: "Add 2 eggs to the tray" }).click();
}

async function hatchFirstEgg(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Clutch 1,/ }).click();
  await page.getByRole("button", { name: /^Egg 1,/ }).click();
  await page.getByRole("button", { name: "Mark hatched" }).click();
  await expect(getVisibleText(page, "Added to your animals")).toBeVisible();
}

test("a season recorded offline survives a restart, and the server gets each record once", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/breeding");
  await expect(page.getByRole("heading", { name: "Start with a pair" })).toBeVisible();
  const reconnect = await disconnectFromApi(page, apiUrl);
  await addAnimal(page, "Atlas", "male");
  await addAnimal(page, "Pearl", "female");
  await addPairing(page, "Atlas", "Pearl");
  await addClutchToOpenPairing(page);
  await hatchFirstEgg(page);
  await page.goto("/breeding");
  await expect(getVisibleText(page, "5 edits are waiting to sync.")).toBeVisible();

  await reconnect();

  await expect
    .poll(() => fetchRecords(breeder))
    .toMatchObject({
      animals: { length: 3 },
      pairings: { length: 1 },
      clutches: { length: 1 },
      eggs: { length: 2 },
    });
});
