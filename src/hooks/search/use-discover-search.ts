import { useStore } from "zustand";

import type { ListingSort } from "@/api/schema";
import { useAccount } from "@/hooks/accounts/use-account";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useListingCurrencies } from "@/hooks/search/use-listing-currencies";
import { getDiscoverSearchStore, type DiscoverSearch } from "@/state/search/discover-store";
import { listActiveFilters, type ActiveFilter } from "@/utils/search/active-filters";
import { applyCurrencyRule, type SearchFilters } from "@/utils/search/filters";

interface DiscoverSearchState extends DiscoverSearch {
  activeFilters: ActiveFilter[];
  isFiltered: boolean;
  updateFilters: (changes: Partial<SearchFilters>) => void;
  setSort: (sort: ListingSort) => void;
}

/** The filters and the sort of Discover. They outlive the screen and a restart. */
export function useDiscoverSearch(): DiscoverSearchState {
  const store = getDiscoverSearchStore(useAccount().id);
  const { filters, sort } = useStore(store);
  const { defaultCurrency } = useListingCurrencies();
  const activeFilters = listActiveFilters(filters, useSpeciesName(filters.species ?? "", "shortName"));

  function setSearch(nextFilters: SearchFilters, nextSort: ListingSort): void {
    store.setState({ filters: applyCurrencyRule(nextFilters, nextSort, defaultCurrency), sort: nextSort });
  }

  return {
    filters,
    sort,
    activeFilters,
    isFiltered: activeFilters.length > 0 || filters.query !== null,
    updateFilters: (changes) => setSearch({ ...filters, ...changes }, sort),
    setSort: (nextSort) => setSearch(filters, nextSort),
  };
}
