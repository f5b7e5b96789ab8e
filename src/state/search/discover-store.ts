import type { ListingCount, ListingSort, ListingSummary } from "@/api/schema";
import { defineUserStore } from "@/state/user-store";
import { areFiltersEqual, NO_FILTERS, type SearchFilters } from "@/utils/search/filters";

const MAX_STORED_LISTING_COUNT = 24;

export interface DiscoverSearch {
  filters: SearchFilters;
  sort: ListingSort;
}

interface LastResults extends DiscoverSearch {
  listings: ListingSummary[];
  listingCount?: ListingCount;
}

const INITIAL_SEARCH: DiscoverSearch = { filters: NO_FILTERS, sort: "newest" };

export const getDiscoverSearchStore = defineUserStore("discover-search", INITIAL_SEARCH);
export const getRecentQueriesStore = defineUserStore<{ queries: string[] }>("recent-queries", { queries: [] });

// Not the persisted query cache, which would keep the results of every filter that was ever tried.
const getLastResultsStore = defineUserStore<LastResults>("discover-results", { ...INITIAL_SEARCH, listings: [] });

export function saveLastResults(userId: string, results: LastResults): void {
  getLastResultsStore(userId).setState({ ...results, listings: results.listings.slice(0, MAX_STORED_LISTING_COUNT) });
}

/** Returns the stored results if they belong to `search` and have a listing. */
export function findLastResults(userId: string, search: DiscoverSearch): LastResults | undefined {
  const results = getLastResultsStore(userId).getState();
  const isSameSearch = results.sort === search.sort && areFiltersEqual(results.filters, search.filters);
  return isSameSearch && results.listings.length > 0 ? results : undefined;
}
