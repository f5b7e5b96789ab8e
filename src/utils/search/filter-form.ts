import { z } from "zod";

import { t } from "@/i18n";
import { NO_FILTERS, type FilterGroup, type SearchFilters } from "@/utils/search/filters";
import { formatTypedDecimal, parseTypedDecimal } from "@/utils/typed-decimal";

/** The digits that the server accepts in a price. */
const PRICE_BOUND_PATTERN = /^\d{1,12}(\.\d{1,3})?$/;

const CLEARED_FIELDS: Record<FilterGroup, Partial<SearchFilters>> = {
  morph: { species: null, morph: [], morphMatch: NO_FILTERS.morphMatch, includeHets: false },
  sex: { sex: [] },
  age: { minAgeMonths: null, maxAgeMonths: null },
  price: { currency: null, minPrice: null, maxPrice: null },
};

function parsePriceBound(text: string): string | null {
  const price = parseTypedDecimal(text);
  return price !== null && PRICE_BOUND_PATTERN.test(price) ? price : null;
}

const priceTextSchema = z
  .string()
  .refine((text) => text.trim() === "" || parsePriceBound(text) !== null, t("search.price.invalid"));

export const filterFormSchema = z
  .object({ filters: z.custom<SearchFilters>(), minPriceText: priceTextSchema, maxPriceText: priceTextSchema })
  .refine(
    ({ minPriceText, maxPriceText }) =>
      Number(parsePriceBound(minPriceText) ?? 0) <= Number(parsePriceBound(maxPriceText) ?? Infinity),
    { path: ["maxPriceText"], error: t("search.price.belowMinimum") },
  );

export type FilterFormValues = z.infer<typeof filterFormSchema>;

export function buildFilterFormValues(filters: SearchFilters): FilterFormValues {
  return {
    filters,
    minPriceText: filters.minPrice === null ? "" : formatTypedDecimal(filters.minPrice),
    maxPriceText: filters.maxPrice === null ? "" : formatTypedDecimal(filters.maxPrice),
  };
}

/** Returns the filters of `values`. A price text that is not a number sets no bound. */
export function parseFilterFormValues({ filters, minPriceText, maxPriceText }: FilterFormValues): SearchFilters {
  return { ...filters, minPrice: parsePriceBound(minPriceText), maxPrice: parsePriceBound(maxPriceText) };
}

export function clearFilterGroups(filters: SearchFilters, groups: readonly FilterGroup[]): SearchFilters {
  return groups.reduce((result, group) => ({ ...result, ...CLEARED_FIELDS[group] }), filters);
}
