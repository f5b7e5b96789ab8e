import { router } from "expo-router";

import type { ListingSummary } from "@/api/schema";

export function useOpenListing(): (listing: ListingSummary) => void {
  return (listing) => router.push(`/l/${listing.id}`);
}
