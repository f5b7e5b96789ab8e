import type { Page } from "@playwright/test";

export async function chooseAnimal(page: Page, prompt: string, name: string): Promise<void> {
  await page.getByRole("button", { name: prompt }).click();
  await page.getByRole("searchbox").fill(name);
  await page.getByRole("radio", { name }).click();
  await page.getByRole("searchbox").waitFor({ state: "detached" });
}

export async function choosePair(page: Page, firstName: string, secondName: string): Promise<void> {
  await chooseAnimal(page, "Choose an animal", firstName);
  await chooseAnimal(page, "Choose its partner", secondName);
}
