import type { Page } from "@playwright/test";

import { addDaysToIsoDate, formatIsoDate } from "@/utils/calendar-date";

import { captureScreen, captureWithText } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { uploadDemoImage } from "../e2e/support/photos";
import { seedAnimal, seedAnimals, seedClutch, seedPairing } from "../e2e/support/records";
import { createBreeder, getDemoUser, openAppAs, type TestUser } from "../e2e/support/users";

const RECENT_LAY_DATE = addDaysToIsoDate(formatIsoDate(new Date()), -58);

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).first().click();
}

async function seedLillyWhitePairing(breeder: TestUser) {
  const seedParent = async (name: string, sex: "male" | "female", imageName: string) => {
    const photo = await uploadDemoImage(breeder, imageName);
    return seedAnimal(breeder, { name, sex, morphs: ["Lilly White", "het Axanthic"], photoUrls: [photo.url] });
  };
  const male = await seedParent("Aspen", "male", "crested-tricolor-2");
  const female = await seedParent("Juniper", "female", "crested-lilly-white-1");
  return seedPairing(breeder, { maleId: male.id, femaleId: female.id });
}

test("hub and egg tray", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/breeding");
  await captureWithText(page, "Next hatch", "season/hub");
  await page.getByText("Export records").scrollIntoViewIfNeeded();
  await captureScreen(page, "season/hub-scrolled");
  await pressButton(page, /^Season \d+/);
  await captureWithText(page, "Choose a season", "season/season-sheet");
  await pressButton(page, /Selected$/);

  await pressButton(page, /^Egg tray/);
  await captureWithText(page, /^Day \d+ of/, "season/tray");
  await page.getByRole("radio", { name: /^Lost/ }).click();
  await captureWithText(page, "Infertile", "season/tray-lost");
  await page.getByRole("radio", { name: /^Hatched/ }).click();
  await captureWithText(page, /on day \d+/, "season/tray-hatched");
  await pressButton(page, /on day \d+/);
  await captureWithText(page, "Undo hatch", "season/egg-sheet-hatched");
});

test("pairings and clutches", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/pairings");
  await captureWithText(page, "Atlas", "season/pairings");
  await pressButton(page, /^Atlas × Pearl/);
  await captureWithText(page, "Offspring odds", "season/pairing");
  await page.getByText(/^Second season together/).scrollIntoViewIfNeeded();
  await captureScreen(page, "season/pairing-scrolled");
  await pressButton(page, "Add a clutch");
  await captureWithText(page, "Expected hatch", "season/clutch-editor");
  await pressButton(page, /^Atlas × Pearl/);
  await captureWithText(page, "Choose a pairing", "season/pairing-picker");

  await page.goto("/clutches");
  await captureWithText(page, "Sol × Maple", "season/clutches");
  await pressButton(page, /^Sol × Maple, Clutch 3/);
  await captureWithText(page, "Lay date", "season/clutch");
});

test("warning and hatch", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const { id: pairingId, maleId, femaleId } = await seedLillyWhitePairing(breeder);
  await seedClutch(breeder, { pairingId, laidOn: RECENT_LAY_DATE });

  await openAppAs(page, breeder, `/pairings/new?maleId=${maleId}&femaleId=${femaleId}`);
  await captureWithText(page, "Super Lilly White is lethal", "season/pairing-editor");
  await page.goto("/eggs");
  await pressButton(page, /^Egg 1,/);
  await captureWithText(page, "Mark hatched", "season/egg-sheet");
  await pressButton(page, "Mark hatched");
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureWithText(page, "Added to your animals", "season/hatchling");

  await seedAnimals(breeder, 27);
  await page.goto("/eggs");
  await pressButton(page, /^Egg 2,/);
  await captureWithText(page, /^This egg stays in the tray/, "season/egg-sheet-tier-limit");
});

test("empty states", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/breeding");
  await captureWithText(page, "Start with a pair", "season/hub-empty");
  await pressButton(page, /^Pairings/);
  await captureWithText(page, /^No pairings in/, "season/pairings-empty");
  await pressButton(page, "Back");
  await pressButton(page, /^Clutches/);
  await captureWithText(page, /^No clutches in/, "season/clutches-empty");
  await pressButton(page, "Back");
  await pressButton(page, /^Egg tray/);
  await captureWithText(page, "The tray is empty", "season/tray-empty");
  await pressButton(page, "Add a clutch");
  await captureWithText(page, "Add a pairing first", "season/clutch-editor-without-pairing");
  await pressButton(page, "Add a pairing");
  await pressButton(page, "Save pairing");
  await captureWithText(page, "Choose one of your active males.", "season/pairing-editor-invalid");
  await pressButton(page, /Choose a male/);
  await captureWithText(page, "Add a male", "season/partner-picker-empty");
  await page.goto("/clutches/unknown");
  await captureWithText(page, "Clutch not found", "season/clutch-not-found");
});

test("loading and error", async ({ page, apiUrl }) => {
  const response = Promise.withResolvers<void>();
  await page.route(`${apiUrl}/records*`, async (route) => {
    await response.promise;
    await route.fulfill({ status: 503, json: { code: "database_unavailable", message: "" } });
  });
  await openAppAs(page, await createBreeder(apiUrl), "/breeding");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "season/hub-loading");

  response.resolve();
  await captureWithText(page, "This didn’t load", "season/hub-error");
});

test("awkward content and offline", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const hetTraits = ["Tremper Albino", "Bell Albino", "Eclipse", "Blizzard", "Murphy Patternless", "Marble Eye"];
  const traits = {
    species: "leopard_gecko",
    morphs: ["Mack Snow", "Enigma", ...hetTraits.map((name) => `het ${name}`)],
  };
  const maleName = "Sir Reginald Fluffington the Third of the Northern Highlands";
  const male = await seedAnimal(breeder, { ...traits, name: maleName, sex: "male" });
  const female = await seedAnimal(breeder, { ...traits, name: "게코하우스 달빛" });
  const pairing = await seedPairing(breeder, { maleId: male.id, femaleId: female.id });
  await seedClutch(breeder, { pairingId: pairing.id, laidOn: RECENT_LAY_DATE, eggCount: 20 });

  await openAppAs(page, breeder, "/eggs");
  await captureWithText(page, "20 eggs", "season/tray-awkward");
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.goto(`/pairings/${pairing.id}`);
  await captureWithText(page, "Offspring odds", "season/pairing-awkward");
  await page.getByText(/^Show more/).scrollIntoViewIfNeeded();
  await captureScreen(page, "season/odds-awkward");
  await pressButton(page, "Add a clutch");
  await page.getByRole("textbox", { name: "Temperature" }).fill("275");
  await pressButton(page, "Add 2 eggs to the tray");
  await captureWithText(page, /^Enter a temperature/, "season/clutch-editor-offline-invalid");
  await page.getByRole("textbox", { name: "Temperature" }).clear();
  await pressButton(page, "Add 2 eggs to the tray");
  await expect(page.getByText(/^2 eggs due/)).toBeVisible();
  await page.goto("/breeding");
  await captureWithText(page, "Next hatch", "season/hub-offline");
});
