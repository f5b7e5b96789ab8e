import { captureScreen } from "./capture-screen";
import { disconnectFromApi } from "../e2e/support/connection";
import { expect, test } from "../e2e/support/fixtures";
import { seedClutch } from "../e2e/support/records";
import { buildSheet, pickSheet, previewSheet } from "../e2e/support/spreadsheets";
import { createBreeder, getDemoUser, openAppAs } from "../e2e/support/users";

const HOME_MADE_SHEET = `Fern Hollow geckos

Name;Sex;DOB;Morph;Father;Mother;Status;Weight;Tub
Pip;0.0.1;3/4/2025;Lilly White, het Axanthic;Atlas;Pearl;;4 g;B2
Atlas;1.0;2021;Red Harlequin;Big Red;;Breeder;44 g;A1
Pearl;0.1;11/5/2020;Lilly White;;;Breeder;51 g;A2
모찌, the very first holdback of the Moonlight project;F?;7/2025;Flame, Tiger, Cream, Olive, Pinstripe, Dalmatian, Dark Mocha, 66% het Phantom;Atlas;Pearl;Sold;12 g;B3`;

const INVALID_SHEET = `Name,Species,Sex,DOB,Father
Atlas,Crested,M,2021-03-04,
Atlas,Crested,M,2022-02-30,
Pip,Crested,1.1,45897,Atlas
,Crested,F,,`;

test("import", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await expect(page.getByText("Bring your whole collection")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-intro");

  await pickSheet(page, HOME_MADE_SHEET);
  await expect(page.getByText("4 rows")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-questions");

  await page.getByRole("radio", { name: /Mar 4/ }).click();
  await page.getByRole("radio", { name: "Crested" }).click();
  await page.getByRole("button", { name: /^Tub/ }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("button", { name: "Preview import" })).toBeEnabled();
  await captureScreen(page, "spreadsheets/import-columns");

  await page.getByRole("button", { name: /^Weight/ }).click();
  await page.getByRole("button", { name: "Notes" }).click({ trial: true });
  await captureScreen(page, "spreadsheets/import-field-sheet");

  await page.getByRole("button", { name: "Notes" }).click();
  await page.getByRole("button", { name: "Preview import" }).click();
  await expect(page.getByText("4 new animals")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-preview");

  await page.getByText("Moonlight project").scrollIntoViewIfNeeded();
  await captureScreen(page, "spreadsheets/import-preview-animals");

  await page.getByRole("button", { name: "Import 4 animals" }).click();
  await expect(page.getByText("4 animals imported")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-success");
});

test("import problems", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await previewSheet(page, INVALID_SHEET);
  await expect(page.getByText("5 things to fix first")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-problems");

  await pickSheet(page, Buffer.from("PKÿ", "latin1"), "My geckos.xlsx");
  await expect(page.getByText("This isn’t a CSV file")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-workbook");

  await previewSheet(page, buildSheet(64));
  await expect(page.getByText("These need more room")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-tier-limit");
});

test("import that needs Pro", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await previewSheet(page, buildSheet(412));
  await page.getByRole("button", { name: "See membership plans" }).click();

  await expect(page.getByText("You need room for 412 animals")).toBeVisible();
  await captureScreen(page, "membership/import-needs-pro");
});

test("import with nothing new", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/import");
  await previewSheet(page, buildSheet(2));
  await page.getByRole("button", { name: "Import 2 animals" }).click();
  await previewSheet(page, buildSheet(2));

  await expect(page.getByText("Nothing new to add")).toBeVisible();
  await captureScreen(page, "spreadsheets/import-nothing-new");
});

test("import loading", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/imports/preview`, () => undefined);
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/import");
  await pickSheet(page, HOME_MADE_SHEET);

  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "spreadsheets/import-loading");
});

test("import offline", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/import");
  await disconnectFromApi(page, apiUrl);
  await pickSheet(page, HOME_MADE_SHEET);

  await expect(page.getByText("We can’t reach Lamella").filter({ visible: true })).toBeVisible();
  await captureScreen(page, "spreadsheets/import-offline");
});

test("export", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "pro" });
  await seedClutch(breeder, { laidOn: "2025-04-10" });
  await openAppAs(page, breeder, "/export");
  await expect(page.getByRole("button", { name: "Export Eggs, 2" })).toBeVisible();
  await captureScreen(page, "spreadsheets/export");

  await disconnectFromApi(page, apiUrl);
  await page.getByRole("button", { name: "Export Eggs, 2" }).click();
  await expect(page.getByText("We can’t reach Lamella").filter({ visible: true })).toBeVisible();
  await captureScreen(page, "spreadsheets/export-offline");
});

test("export below Pro", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/export");

  await expect(page.getByRole("button", { name: /^Export Eggs/ })).toBeVisible();
  await captureScreen(page, "spreadsheets/export-locked");
});
