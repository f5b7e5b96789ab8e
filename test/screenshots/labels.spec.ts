import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { test } from "../e2e/support/fixtures";
import { AWKWARD_LABEL_FIELDS, openPrintedDocument, selectPaper } from "../e2e/support/printing";
import { seedAnimal } from "../e2e/support/records";
import { createBreeder, getDemoUser, openAppAs } from "../e2e/support/users";

const LETTER_VIEWPORT = { width: 1275, height: 1650 };

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.getByText(text).waitFor();
  await captureScreen(page, `labels/${name}`);
}

async function captureSheet(page: Page, buttonName: RegExp, name: string): Promise<void> {
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("dialog").waitFor();
  await captureScreen(page, `labels/${name}`);
  await page.keyboard.press("Escape");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function capturePrintedSheet(page: Page, name: string): Promise<void> {
  const printedDocument = await openPrintedDocument(page);
  await printedDocument.setViewportSize(LETTER_VIEWPORT);
  await printedDocument.screenshot({ path: `screenshots/labels/${name}.png` });
}

test("hatchlings and eggs", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/labels");
  await captureState(page, "A label for every tub", "nothing-selected");
  await page.getByRole("button", { name: /^This season’s/ }).click();
  await captureState(page, "Preview", "animals");
  await captureSheet(page, /^Selected/, "animal-picker");
  await captureSheet(page, /^Paper/, "papers");
  await captureSheet(page, /^Save image/, "save-image");
  await page.getByRole("button", { name: /^Start at/ }).click();
  await page.getByRole("radio", { name: /^Label 5,/ }).click();
  await captureScreen(page, "labels/start-position");
  await page.getByRole("button", { name: "Done" }).click();

  await page.getByRole("radio", { name: "Eggs" }).click();
  await page.getByRole("button", { name: /incubating eggs$/ }).click();
  await captureState(page, "Preview", "eggs");
  await captureSheet(page, /^Selected/, "egg-picker");
  await capturePrintedSheet(page, "printed-eggs");
});

test("awkward text", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/labels");
  await captureState(page, "Add an animal", "no-animals");
  const animals = await Promise.all(AWKWARD_LABEL_FIELDS.map((fields) => seedAnimal(breeder, fields)));
  await page.goto(`/labels?animalIds=${animals.map((animal) => animal.id).join()}`);
  await captureState(page, "Preview", "awkward");
  await capturePrintedSheet(page, "printed-awkward");
  await selectPaper(page, "Thermal 50 × 30");
  await captureState(page, "4 pages", "awkward-thermal");
});

test("a scan of a private label", async ({ page }) => {
  await page.goto(`/a/${randomUUID()}`);
  await captureState(page, "This record is private", "scan-signed-out");
});
