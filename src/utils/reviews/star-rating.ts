import { t } from "@/i18n";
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

interface StarBucket {
  stars: number;
  count: number;
  /** "5 stars: 7 reviews" */
  label: string;
}

/** Returns the distribution in display order, from 5 stars down. Index 0 of `starCounts` counts one-star reviews. */
export function listStarBuckets(starCounts: readonly number[]): StarBucket[] {
  return starCounts
    .map((count, index) => {
      const stars = index + 1;
      return { stars, count, label: `${t("reviews.stars", { count: stars })}: ${t("reviews.count", { count })}` };
    })
    .reverse();
}
