import type { Page } from "@playwright/test";

export function buildSheet(animalCount: number): string {
  const rows = Array.from({ length: animalCount }, (_, index) => `Gecko ${index + 1},Crested gecko`);
  return ["Name,Species", ...rows].join("\n");
}

export async function pickSheet(page: Page, content: string | Buffer, name = "My geckos.csv"): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose .*file/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

export async function previewSheet(page: Page, content: string): Promise<void> {
  await pickSheet(page, content);
  await page.getByRole("button", { name: "Preview import" }).click();
}
