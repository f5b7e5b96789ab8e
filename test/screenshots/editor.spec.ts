import type { Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { expect, test } from "../e2e/support/fixtures";
import { DESKTOP_VIEWPORT, signInToEditorTool } from "../e2e/support/posts";

const EDITOR_EMAIL = "editor@example.com";

async function capturePage(page: Page, name: string): Promise<void> {
  await page.waitForLoadState();
  await captureScreen(page, `editor/${name}`);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: `screenshots/editor/${name}.desktop-${colorScheme}.png` });
  }
}

test("editor sign-in", async ({ page, apiUrl }) => {
  await page.goto(`${apiUrl}/editor`);
  await capturePage(page, "sign-in");
});

test("editor writing", async ({ page, apiUrl }) => {
  await signInToEditorTool(page, apiUrl, EDITOR_EMAIL);
  await capturePage(page, "stories");

  await page.getByRole("link", { name: /Why cresties fire up/ }).click();
  await capturePage(page, "story-form");

  await page.goto(`${apiUrl}/editor?section=drafts`);
  await capturePage(page, "drafts-empty");

  await page.getByRole("link", { name: "New story" }).click();
  await page.getByRole("button", { name: "Publish" }).click();
  await expect(page.getByText("Give it a title.")).toBeVisible();
  await capturePage(page, "story-form-invalid");
});

test("editor reports", async ({ page, apiUrl }) => {
  await signInToEditorTool(page, apiUrl, EDITOR_EMAIL);
  await page.getByRole("link", { name: "Reports" }).click();
  await capturePage(page, "reports");
});
