import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import type { ListingSummary } from "@/api/schema";
import { listingQueryKeys } from "@/state/listings/listing-cache";

/** Opens the detail screen, which shows the card's data while the rest loads. */
export function useOpenListing(): (listing: ListingSummary) => void {
  const queryClient = useQueryClient();
  return (listing) => {
    queryClient.setQueryData(listingQueryKeys.getSummaryKey(listing.id), listing);
    router.navigate(`/l/${listing.id}`);
  };
}
