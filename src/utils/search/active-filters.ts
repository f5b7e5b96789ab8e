import { t } from "@/i18n";
import { formatAgeRange, formatPriceRange } from "@/utils/search/filter-text";
import type { FilterGroup, SearchFilters } from "@/utils/search/filters";
import { toggleItem } from "@/utils/toggle-item";

export interface ActiveFilter {
  group: FilterGroup;
  label: string;
  /** The change that removes this filter. */
  removal: Partial<SearchFilters>;
}

/** Returns one entry for each chip above the grid. `query` has none, because the search field shows it. */
export function listActiveFilters(filters: SearchFilters, speciesName: string): ActiveFilter[] {
  const activeFilters: ActiveFilter[] = [];
  function addFilter(group: FilterGroup, label: string | null, removal: Partial<SearchFilters>): void {
    if (label) activeFilters.push({ group, label, removal });
  }

  if (filters.species) addFilter("morph", speciesName, { species: null });
  for (const morph of filters.morph) addFilter("morph", morph, { morph: toggleItem(filters.morph, morph) });
  if (filters.morphMatch === "all" && filters.morph.length > 1) {
    addFilter("morph", t("search.morph.match.all"), { morphMatch: "any" });
  }
  if (filters.includeHets) addFilter("morph", t("search.morph.includeHets"), { includeHets: false });
  for (const sex of filters.sex) addFilter("sex", t(`catalog.sex.${sex}`), { sex: toggleItem(filters.sex, sex) });
  addFilter("age", formatAgeRange(filters), { minAgeMonths: null, maxAgeMonths: null });
  addFilter("price", formatPriceRange(filters), { minPrice: null, maxPrice: null });
  return activeFilters;
}

/** Names a saved search after its query and morphs, or else its species. `details` are the other filters. */
export function describeSearch(filters: SearchFilters, speciesName: string): { title: string; details: string[] } {
  const quotedQuery = filters.query && t("search.saved.quotedQuery", { query: filters.query });
  const title = [quotedQuery, ...filters.morph].filter(Boolean).join(", ") || speciesName;
  const labels = listActiveFilters(filters, speciesName).map((filter) => filter.label);
  return {
    title: title || t("search.saved.allGeckos"),
    details: labels.filter((label) => label !== title && !filters.morph.includes(label)),
  };
}
