import { keepPreviousData, useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { ListingCount, MorphCounts } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { useCurrentDate } from "@/hooks/use-current-date";
import type { SearchFilters } from "@/utils/search/filters";

type CountQueryOptions = Omit<UseQueryOptions<ListingCount>, "queryKey" | "queryFn">;

export function useListingCount(filters: SearchFilters, options?: CountQueryOptions): UseQueryResult<ListingCount> {
  const api = useApi();
  const query = { ...filters, referenceDate: useCurrentDate() };
  return useQuery({
    ...options,
    queryKey: [...queryKeyRoots.listings, "count", query],
    queryFn: () => unwrapResponse(api.GET("/listings/count", { params: { query } })),
  });
}

export function useMorphCounts(
  filters: SearchFilters,
  options?: { morphQuery: string; limit?: number },
): UseQueryResult<MorphCounts> {
  const api = useApi();
  const query = { ...filters, ...options, referenceDate: useCurrentDate() };
  return useQuery({
    queryKey: [...queryKeyRoots.listings, "morphCounts", query],
    queryFn: () => unwrapResponse(api.GET("/listings/morph-counts", { params: { query } })),
    placeholderData: keepPreviousData,
  });
}
