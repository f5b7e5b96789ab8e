import type { Locator, Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { uploadDemoImage } from "./support/photos";
import { seedAnimal } from "./support/records";
import { createBreeder, openAppAs } from "./support/users";

const CENTER = { x: 195, y: 422 };

async function openViewer(page: Page, apiUrl: string): Promise<Locator> {
  const breeder = await createBreeder(apiUrl);
  const animal = await seedAnimal(breeder, { photoUrls: [(await uploadDemoImage(breeder)).url] });
  await openAppAs(page, breeder, `/animals/${animal.id}`);
  await page.getByRole("button", { name: "Photo 1 of 1" }).click();
  const image = page.getByRole("dialog").locator("img");
  await image.waitFor();
  return image;
}

test("a double tap zooms the photo", async ({ page, apiUrl }) => {
  const image = await openViewer(page, apiUrl);

  await page.mouse.dblclick(CENTER.x, CENTER.y);

  await expect.poll(() => image.boundingBox()).toMatchObject({ width: 975 });
});

test("a downward swipe closes the viewer", async ({ page, apiUrl }) => {
  const image = await openViewer(page, apiUrl);

  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x, CENTER.y + 250, { steps: 10 });
  await page.mouse.up();

  await expect(image).toBeHidden();
});
