import { openAsBlob } from "node:fs";

import type { FileChooser, Page } from "@playwright/test";

import type { Photo } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";

import type { TestUser } from "./users";

export function getDemoImagePath(imageName = "crested-flame-1"): string {
  return `dev/demo-images/${imageName}.jpg`;
}

export async function uploadDemoImage(user: TestUser, imageName?: string): Promise<Photo> {
  const file = getDemoImagePath(imageName);
  const formData = new FormData();
  formData.append("file", await openAsBlob(file));
  return unwrapResponse(user.api.POST("/media", { body: { file }, bodySerializer: () => formData }));
}

/** Adds `files` through the photo picker on the screen. */
export async function pickPhotos(
  page: Page,
  files: Parameters<FileChooser["setFiles"]>[0] = getDemoImagePath(),
): Promise<void> {
  await page.getByRole("button", { name: "Add photo" }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (await fileChooser).setFiles(files);
}
