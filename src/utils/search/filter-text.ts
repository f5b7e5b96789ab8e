import type { ListingCount } from "@/api/schema";
import { t } from "@/i18n";
import { formatPrice } from "@/utils/number-text";
import type { SearchFilters } from "@/utils/search/filters";

/** Returns "248", or "1,000+" for a capped count. */
export function formatListingCount({ count, isCapped }: ListingCount): string {
  return t(isCapped ? "search.count.capped" : "search.count.exact", { count });
}

/** Returns the values for a text that shows `listingCount` and has plural forms. */
export function getCountTextValues(listingCount: ListingCount): { count: number; countText: string } {
  return { count: listingCount.count, countText: formatListingCount(listingCount) };
}

export function formatAgeRange({ minAgeMonths, maxAgeMonths }: SearchFilters): string | null {
  if (minAgeMonths === null && maxAgeMonths === null) return null;
  const min = minAgeMonths ?? 0;
  if (maxAgeMonths === null) return t("search.age.from", { min });
  if (maxAgeMonths === min) return t("search.age.exact", { count: min });
  return t("search.age.between", { min, max: maxAgeMonths });
}

export function formatPriceRange({ minPrice, maxPrice, currency }: SearchFilters): string | null {
  if (currency === null) return null;
  const min = minPrice && formatPrice(minPrice, currency);
  const max = maxPrice && formatPrice(maxPrice, currency);
  if (min && max) return t("search.price.between", { min, max });
  if (min) return t("search.price.from", { min });
  return max && t("search.price.upTo", { max });
}
