import { expect, test } from "./support/fixtures";
import { seedListings } from "./support/listings";
import { seedAnimal } from "./support/records";
import { createBreeder, openAppAs } from "./support/users";

test("a purchase returns to the interrupted listing with its draft", async ({ page, apiUrl }) => {
  const breeder = await createBreeder(apiUrl);
  await openAppAs(page, breeder, `/listings/new?animalId=${(await seedAnimal(breeder)).id}`);
  await page.getByRole("textbox", { name: "Price" }).fill("320");
  await seedListings(breeder, 5);
  await page.reload();

  await page.getByRole("button", { name: "See membership plans" }).click();
  await page.getByRole("button", { name: "Subscribe to Plus" }).click();

  await expect(page.getByRole("textbox", { name: "Price" })).toHaveValue("320");
});
