import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef } from "react";

import type { ListingSummary } from "@/api/schema";
import { ListingCard } from "@/components/listings/listing-card";
import { ListingGridSkeleton } from "@/components/listings/listing-grid-skeleton";
import { DiscoverEmptyMessage } from "@/components/search/discover-empty-message";
import { ResultsHeader } from "@/components/search/results-header";
import { PagedList } from "@/components/ui/paged-list";
import { useDiscoverResults } from "@/hooks/search/use-discover-results";
import { useDiscoverSearch } from "@/hooks/search/use-discover-search";

export function DiscoverGrid() {
  const { filters, sort } = useDiscoverSearch();
  const { listingsQuery, listingCount, refreshResults } = useDiscoverResults({ filters, sort });
  const listRef = useRef<FlashListRef<ListingSummary>>(null);
  const hasHeader = listingsQuery.isPending || Boolean(listingsQuery.data?.length);

  useScrollToTop(listRef);

  return (
    <PagedList
      // Another search starts at the top.
      key={JSON.stringify({ filters, sort })}
      ref={listRef}
      query={listingsQuery}
      layout="grid"
      header={hasHeader && <ResultsHeader listingCount={listingCount} />}
      renderItem={(listing) => <ListingCard listing={listing} />}
      skeleton={<ListingGridSkeleton />}
      empty={<DiscoverEmptyMessage />}
      onRefresh={refreshResults}
    />
  );
}
