import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import type { ListingDetail, ListingSummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { listingQueryKeys } from "@/state/listings/listing-cache";

export function useListingQuery(listingId: string): UseQueryResult<ListingDetail> {
  const api = useApi();
  return useQuery({
    queryKey: listingQueryKeys.getDetailKey(listingId),
    queryFn: () => unwrapResponse(api.GET("/listings/{id}", { params: { path: { id: listingId } } })),
  });
}

/** Returns the data of the card that opened the listing, or undefined if a link opened it. */
export function useOpenedListingSummary(listingId: string): ListingSummary | undefined {
  return useQueryClient().getQueryData(listingQueryKeys.getSummaryKey(listingId));
}
