import type { Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { disconnectFromApi } from "../e2e/support/connection";
import { test } from "../e2e/support/fixtures";
import { chooseAnimal, choosePair } from "../e2e/support/inbreeding";
import { seedAnimal } from "../e2e/support/records";
import { createBreeder, getDemoUser, openAppAs } from "../e2e/support/users";

async function captureState(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).waitFor();
  await captureScreen(page, `inbreeding/${name}`);
}

test("choosing a pair", async ({ page, apiUrl }) => {
  await openAppAs(page, await getDemoUser(apiUrl, "fern"), "/inbreeding");
  await captureState(page, "Are these two related?", "empty");
  await chooseAnimal(page, "Choose an animal", "Birch");
  await captureState(page, "Now choose a partner", "one-chosen");
  await chooseAnimal(page, "Choose its partner", "Juniper");
  await captureState(page, "2 common ancestors", "full-siblings");
  await choosePair(page, "Atlas", "Pearl");
  await captureState(page, "No common ancestors recorded", "none-recorded");

  await page.route(`${apiUrl}/inbreeding?*`, () => undefined);
  await chooseAnimal(page, "Choose its partner", "Clementine");
  await captureScreen(page, "inbreeding/loading");
  await disconnectFromApi(page, apiUrl);
  await captureState(page, "The check needs a connection", "offline");
});

test("a backcross with a deleted ancestor and long names", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "plus" });
  const founder = await seedAnimal(breeder, { sex: "male" });
  const name = "Sir Reginald Wellington Mossback the Third of Fern Hollow";
  const sire = await seedAnimal(breeder, { name, sex: "male", sireId: founder.id });
  const dam = await seedAnimal(breeder, { sireId: founder.id });
  const offspring = await seedAnimal(breeder, { name: "게코하우스", sex: "unsexed", sireId: sire.id, damId: dam.id });
  await breeder.api.DELETE("/animals/{id}", { params: { path: { id: founder.id } } });
  await openAppAs(page, breeder, `/inbreeding?firstAnimalId=${sire.id}&secondAnimalId=${offspring.id}`);
  await captureState(page, "Deleted animal", "awkward");
});

test("the Free tier", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/inbreeding");
  await captureState(page, "See membership plans", "upsell");
});
