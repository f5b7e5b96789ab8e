import { queryKeyRoots } from "@/api/query-keys";
import type { ListingDetail } from "@/api/schema";
import { invalidateQueryKeys, queryClient } from "@/state/query-cache";

const root = queryKeyRoots.listings;

export const listingQueryKeys = {
  getDetailKey: (listingId: string) => [...root, "detail", listingId],
  getSummaryKey: (listingId: string) => [...root, "summary", listingId],
  own: [...root, "own"],
  saved: [...root, "saved"],
  savedIds: [...root, "savedIds"],
};

/** Refetches every list, count and chat that shows a listing, and the breeding records, which include it. */
export function invalidateListings(): void {
  void invalidateQueryKeys(root, queryKeyRoots.breeders, queryKeyRoots.chat, queryKeyRoots.account);
}

/** Caches the response of a write, then invalidates. */
export function storeListing(listing: ListingDetail): void {
  queryClient.setQueryData(listingQueryKeys.getDetailKey(listing.id), listing);
  invalidateListings();
}
