import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { disconnectFromApi } from "./support/connection";
import { expect, test } from "./support/fixtures";
import { fetchRecords, seedAnimal } from "./support/records";
import { buildSheet, pickSheet, previewSheet } from "./support/spreadsheets";
import { getVisibleText } from "./support/text";
import { createBreeder, openAppAs } from "./support/users";

async function importOneAnimal(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Preview import" }).click();
  await page.getByRole("button", { name: "Import 1 animal" }).click();
  await page.getByRole("heading", { name: "1 animal imported" }).waitFor();
}

async function exportAnimals(page: Page): Promise<string> {
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Export Animals/ }).click();
  return readFile(await (await download).path(), "utf8");
}

test("an import leads to its animals", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");

  await previewSheet(page, buildSheet(2));
  await page.getByRole("button", { name: "Import 2 animals" }).click();
  await page.getByRole("button", { name: "See my animals" }).click();

  await expect(page.getByRole("button", { name: /^Gecko \d/ })).toHaveCount(2);
});

test("the chosen date order, species and columns apply to the import", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/import");
  await pickSheet(page, "Name,DOB,Weight\nPip,3/4/2025,4 g");
  await page.getByRole("radio", { name: "Leopard" }).click();
  await expect(page.getByRole("button", { name: "Preview import" })).toBeDisabled();

  await page.getByRole("radio", { name: /Apr 3, 2025/ }).click();
  await page.getByRole("button", { name: /^Weight/ }).click();
  await page.getByRole("button", { name: "Notes" }).click();
  await importOneAnimal(page);

  expect((await fetchRecords(breeder)).animals).toMatchObject([
    { hatchDate: "2025-04-03", species: "leopard_gecko", notes: "Weight: 4 g" },
  ]);
});

test("a corrected file clears the problem that the preview named by row and column", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await previewSheet(page, "Name,Species,Sex\nPip,Crested,X");
  await expect(getVisibleText(page, "Row 2 · Column C · Sex")).toBeVisible();

  await previewSheet(page, "Name,Species,Sex\nPip,Crested,F");

  await expect(page.getByRole("button", { name: "Import 1 animal" })).toBeEnabled();
});

test("a file that is not UTF-8 gets instructions", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");

  await pickSheet(page, Buffer.from("Name\nZoë\n", "latin1"));

  await expect(page.getByRole("alert")).toContainText("Save it again as shown below");
});

test("an upgrade at the tier limit returns to the same file", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await previewSheet(page, buildSheet(31));

  await page.getByRole("button", { name: "See membership plans" }).click();
  await page.getByRole("button", { name: "Subscribe to Plus" }).click();
  await page.getByRole("button", { name: "Import 31 animals" }).click();

  await expect(page.getByRole("heading", { name: "31 animals imported" })).toBeVisible();
});

test("an import above the Plus limit preselects Pro", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await previewSheet(page, buildSheet(301));

  await page.getByRole("button", { name: "See membership plans" }).click();

  await expect(page.getByRole("button", { name: "Subscribe to Pro" })).toBeVisible();
});

test("an import whose response was lost ends in success", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/import");
  await previewSheet(page, buildSheet(20));
  await page.route(
    `${apiUrl}/imports`,
    async (route) => {
      const file = { name: "animals.csv", mimeType: "text/csv", buffer: Buffer.from(buildSheet(20)) };
      const headers = { Authorization: `Bearer ${breeder.token}` };
      await page.request.post(`${apiUrl}/imports`, { headers, multipart: { file } });
      await route.abort();
    },
    { times: 1 },
  );

  await page.getByRole("button", { name: "Import 20 animals" }).click();

  await expect(page.getByRole("heading", { name: "Your animals are in" })).toBeVisible();
});

test("a file picked offline is read after the reconnect", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  const reconnect = await disconnectFromApi(page, apiUrl);
  await pickSheet(page, buildSheet(2));
  await getVisibleText(page, "We can’t reach Lamella").filter({ visible: true }).waitFor();

  await reconnect();

  await expect(getVisibleText(page, "2 rows")).toBeVisible();
});

test("an upgrade to Pro unlocks the export", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimal(breeder, { name: "=1+1" });
  await openAppAs(page, breeder, "/export");

  await page.getByRole("button", { name: "See membership plans" }).click();
  await page.getByRole("button", { name: "Subscribe to Pro" }).click();

  expect(await exportAnimals(page)).toMatch(/^\uFEFFName,.*\r\n'=1\+1,Crested gecko,Female/);
});

test("an export includes an edit that was still queued", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "pro" });
  const { id } = await seedAnimal(breeder);
  await page.route(`${apiUrl}/animals/${id}`, (route) => route.abort());
  await openAppAs(page, breeder, `/animals/${id}/edit`);
  await page.getByRole("textbox", { name: "Name" }).fill("Willow");
  await Promise.all([page.waitForEvent("requestfailed"), page.getByRole("button", { name: "Save" }).click()]);
  await page.goto("about:blank");
  await page.route(`${apiUrl}/animals/${id}`, async (route) => {
    await page.getByLabel("Preparing the file").waitFor();
    await route.continue();
  });

  await page.goto("/export");

  expect(await exportAnimals(page)).toContain("Willow");
});
