import { disconnectFromApi } from "./support/connection";
import { expect, test } from "./support/fixtures";
import { choosePair } from "./support/inbreeding";
import { uploadDemoImage } from "./support/photos";
import { seedAnimal, seedClutch } from "./support/records";
import { getVisibleText } from "./support/text";
import { createBreeder, openAppAs } from "./support/users";

test("acceptance 5: full siblings show both parents with photos, and F = 0.25", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "plus" });
  const [sirePhoto, damPhoto] = await Promise.all([uploadDemoImage(breeder), uploadDemoImage(breeder)]);
  const sire = await seedAnimal(breeder, { name: "Atlas", sex: "male", photoUrls: [sirePhoto.url] });
  const dam = await seedAnimal(breeder, { name: "Pearl", photoUrls: [damPhoto.url] });
  await seedAnimal(breeder, { name: "Birch", sex: "male", sireId: sire.id, damId: dam.id });
  await seedAnimal(breeder, { name: "Juniper", sireId: sire.id, damId: dam.id });
  await openAppAs(page, breeder, "/inbreeding");

  await choosePair(page, "Birch", "Juniper");

  const getPhoto = (name: string) =>
    page
      .getByRole("button", { name: `${name}, 1 generation` })
      .locator("img")
      .last();
  await expect(getVisibleText(page, "F = 0.25")).toBeVisible();
  await expect(getPhoto("Atlas")).toHaveAttribute("src", sirePhoto.thumbnailUrl);
  await expect(getPhoto("Pearl")).toHaveAttribute("src", damPhoto.thumbnailUrl);
});

test("the check of an animal that hatched offline runs after a reconnect", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl, { tier: "plus" });
  const clutch = await seedClutch(breeder, { laidOn: "2025-05-01", eggCount: 1 });
  await openAppAs(page, breeder, `/clutches/${clutch.id}`);
  await page.getByRole("button", { name: /^Egg 1/ }).click();
  const reconnect = await disconnectFromApi(page, apiUrl);
  await page.getByRole("button", { name: "Mark hatched" }).click();
  await page.waitForURL(/\/eggs\//);
  await page.goto("/inbreeding");
  await choosePair(page, "Atlas", "-AP-1-1");
  await getVisibleText(page, "The check needs a connection").waitFor();

  await reconnect();

  await expect(getVisibleText(page, "F = 0.25")).toBeVisible();
});
