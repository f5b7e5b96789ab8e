import { isNotFoundError } from "@/api/api-error";
import { ListingFallbackScreen } from "@/components/listings/listing-fallback-screen";
import { ListingPage } from "@/components/listings/listing-page";
import { useListingQuery, useOpenedListingSummary } from "@/hooks/listings/use-listing";

export function ListingScreen({ listingId }: { listingId: string }) {
  const query = useListingQuery(listingId);
  const openedSummary = useOpenedListingSummary(listingId);
  const summary = query.data ?? openedSummary;

  // A listing that was withdrawn or hidden must not show from the cache.
  if (!summary || isNotFoundError(query.error)) return <ListingFallbackScreen query={query} />;
  return <ListingPage summary={summary} query={query} />;
}
