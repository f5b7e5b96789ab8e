import { useEffect } from "react";

import { queryKeyRoots } from "@/api/query-keys";
import type { ListingCount, ListingSummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAccount } from "@/hooks/accounts/use-account";
import { useListingCount } from "@/hooks/search/use-listing-counts";
import { useApi } from "@/hooks/use-api";
import { useCurrentDate } from "@/hooks/use-current-date";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { findLastResults, saveLastResults, type DiscoverSearch } from "@/state/search/discover-store";

interface DiscoverResults {
  listingsQuery: PagedQuery<ListingSummary>;
  listingCount: ListingCount | undefined;
  refreshResults: () => Promise<unknown>;
}

/** The listings and the count of a search. Stored results show at once, and are refetched because they count as stale. */
export function useDiscoverResults({ filters, sort }: DiscoverSearch): DiscoverResults {
  const api = useApi();
  const userId = useAccount().id;
  const query = { ...filters, sort, referenceDate: useCurrentDate() };

  const listingsQuery = usePagedQuery({
    queryKey: [...queryKeyRoots.listings, "search", query],
    fetchPage: (cursor) => unwrapResponse(api.GET("/listings", { params: { query: { ...query, cursor } } })),
    initialData: () => {
      const items = findLastResults(userId, { filters, sort })?.listings;
      return items && { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
    },
    initialDataUpdatedAt: 0,
  });
  const { data: listingCount, refetch: refetchCount } = useListingCount(filters, {
    initialData: () => findLastResults(userId, { filters, sort })?.listingCount,
    initialDataUpdatedAt: 0,
  });

  const listings = listingsQuery.data;
  useEffect(() => {
    if (listings) saveLastResults(userId, { filters, sort, listings, listingCount });
  }, [userId, filters, sort, listings, listingCount]);

  return {
    listingsQuery,
    listingCount,
    refreshResults: () => Promise.all([listingsQuery.reloadFirstPage(), refetchCount()]),
  };
}
