import { useQueryClient } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { ListingDetail } from "@/api/schema";
import { listingQueryKeys } from "@/hooks/listings/listing-query-keys";

interface ListingCache {
  /** Refetches every list and count that includes listings, and the breeding records, which a sale changes. */
  invalidateListings: () => void;
  /** Caches the response of a write, then invalidates. */
  storeListing: (listing: ListingDetail) => void;
}

export function useListingCache(): ListingCache {
  const queryClient = useQueryClient();

  function invalidateListings(): void {
    for (const queryKey of [queryKeyRoots.listings, queryKeyRoots.breeders, queryKeyRoots.account]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  function storeListing(listing: ListingDetail): void {
    queryClient.setQueryData(listingQueryKeys.getDetailKey(listing.id), listing);
    invalidateListings();
  }

  return { invalidateListings, storeListing };
}
