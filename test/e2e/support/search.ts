import type { Locator, Page } from "@playwright/test";

import type { ListingFiltersInput, SavedSearchDetail } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { AGE_SLIDER_MAX_MONTHS } from "@/utils/search/filters";

import type { TestUser } from "./users";

export function saveSearch(user: TestUser, filters: ListingFiltersInput): Promise<SavedSearchDetail> {
  return unwrapResponse(user.api.POST("/saved-searches", { body: { filters } }));
}

export function getListingCards(page: Page): Locator {
  return page.getByRole("button", { name: /, (Male|Female|Unsexed), / });
}

export async function openFilterSheet(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^Filters/ }).click();
}

/** Moves the thumbs of the age slider inward from its ends, with the arrow keys. */
export async function setAgeRange(page: Page, minMonths: number, maxMonths: number): Promise<void> {
  await page.getByRole("slider", { name: "Minimum age" }).focus();
  for (let months = 0; months < minMonths; months++) await page.keyboard.press("ArrowRight");
  await page.getByRole("slider", { name: "Maximum age" }).focus();
  for (let months = AGE_SLIDER_MAX_MONTHS; months > maxMonths; months--) await page.keyboard.press("ArrowLeft");
}
