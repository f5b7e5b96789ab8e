import type { ListingFiltersOutput, ListingSort, Species } from "@/api/schema";

export type SearchFilters = Required<ListingFiltersOutput>;

export const NO_FILTERS: SearchFilters = {
  query: null,
  species: null,
  morph: [],
  morphMatch: "any",
  includeHets: false,
  sex: [],
  minAgeMonths: null,
  maxAgeMonths: null,
  currency: null,
  minPrice: null,
  maxPrice: null,
};

/** The parts of the filter sheet. Each also opens alone, from its chip. */
export const FILTER_GROUPS = ["morph", "sex", "age", "price"] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

/** The end of the age slider, where the maximum means "no limit". */
export const AGE_SLIDER_MAX_MONTHS = 36;

export function isPriceSort(sort: ListingSort): boolean {
  return sort === "price_asc" || sort === "price_desc";
}

/** A currency hides the listings in other currencies, so it is set only while prices are filtered or sorted. */
export function applyCurrencyRule(filters: SearchFilters, sort: ListingSort, fallback: string | null): SearchFilters {
  const comparesPrices = filters.minPrice !== null || filters.maxPrice !== null || isPriceSort(sort);
  return { ...filters, currency: comparesPrices ? (filters.currency ?? fallback) : null };
}

/** Returns those of `morphs` that `species` has. */
export function filterSpeciesMorphs(morphs: readonly string[], species: Species): string[] {
  const traitNames = species.traits.flatMap((trait) => [trait.name, trait.superName]);
  return morphs.filter((morph) => traitNames.includes(morph) || species.combos.some((combo) => combo.name === morph));
}

/** Compares all fields, ignoring the order of `morph` and `sex`. */
export function areFiltersEqual(first: SearchFilters, second: SearchFilters): boolean {
  return serializeFilters(first) === serializeFilters(second);
}

function serializeFilters(filters: SearchFilters): string {
  const sortedLists = { morph: [...filters.morph].sort(), sex: [...filters.sex].sort() };
  return JSON.stringify({ ...filters, ...sortedLists }, Object.keys(NO_FILTERS));
}
