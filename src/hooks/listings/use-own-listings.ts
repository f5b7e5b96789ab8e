import type { ListingStatus, ListingSummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { listingQueryKeys } from "@/state/listings/listing-cache";
import { deviceCurrency } from "@/utils/locale";

export function useOwnListings(filter: { status?: ListingStatus } = {}): PagedQuery<ListingSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...listingQueryKeys.own, filter],
    fetchPage: (cursor) => unwrapResponse(api.GET("/me/listings", { params: { query: { ...filter, cursor } } })),
  });
}

/** Returns the currency of the user's newest listing, else that of the device, and undefined while it is loading. */
export function useDefaultCurrency(): string | undefined {
  const { data: listings, isFetched } = useOwnListings();
  return isFetched ? (listings?.[0]?.currency ?? deviceCurrency) : undefined;
}
