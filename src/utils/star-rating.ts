import { formatNumber } from "@/utils/number-text";

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function formatRating(rating: number): string {
  return formatNumber(rating, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

/** Returns the icon of the star at the 1-based `position`, with `rating` rounded to the nearest half. */
export function getStarIcon(rating: number, position: number): "star" | "star-half" | "star-outline" {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= position) return "star";
  return roundedRating > position - 1 ? "star-half" : "star-outline";
}
