import { expect, test } from "./support/fixtures";
import { pickPhotos } from "./support/photos";
import { fetchRecords, seedAnimal, seedAnimals } from "./support/records";
import { getVisibleText } from "./support/text";
import { createBreeder, openAppAs } from "./support/users";

test("a new animal reaches the server with its photo and morph", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, "/animals");

  await page.getByRole("button", { name: "Add your first animal" }).click();
  await pickPhotos(page);
  await page.getByRole("button", { name: "Photo 1" }).waitFor();
  await page.getByRole("textbox", { name: "Name" }).fill("Juniper");
  await page.getByRole("button", { name: "Add morph" }).click();
  await page.getByRole("searchbox").fill("het axan");
  await page.getByRole("checkbox", { name: /^Axanthic/ }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Add to collection" }).click();

  await expect
    .poll(() => fetchRecords(breeder))
    .toMatchObject({ animals: [{ name: "Juniper", morphs: ["het Axanthic"], photos: [{}] }] });
});

test("a deleted dam shows as Deleted animal on her offspring", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  const dam = await seedAnimal(breeder, { name: "Pearl" });
  const offspring = await seedAnimal(breeder, { damId: dam.id });
  await openAppAs(page, breeder, `/animals/${offspring.id}`);

  await page.getByRole("button", { name: "Dam, Pearl" }).click();
  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("alertdialog", { name: "Delete Pearl?" }).getByRole("button", { name: "Delete" }).click();

  await expect(page.getByLabel("Dam, Deleted animal")).toBeVisible();
});

test("the animal limit leads to Membership and keeps the draft", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await seedAnimals(breeder, 30);
  await openAppAs(page, breeder, "/animals/new");
  await getVisibleText(page, "Your collection is full").waitFor();

  await page.getByRole("textbox", { name: "Name" }).fill("Clover");
  await page.getByRole("button", { name: "Add to collection" }).click();
  await page.waitForURL("/membership?reason=animals");
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Clover");
});
