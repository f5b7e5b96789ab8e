import type { Locator, Page } from "@playwright/test";

/** Covered screens stay mounted, and `getByText` would match their text too. */
export function getVisibleText(page: Page, text: string | RegExp, options?: { exact: boolean }): Locator {
  return page.getByText(text, options).filter({ visible: true });
}
