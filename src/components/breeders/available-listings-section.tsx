import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Magazine } from "@/api/schema";
import { ListingCard } from "@/components/listings/listing-card";
import { ListingGridSkeleton } from "@/components/listings/listing-grid-skeleton";
import { ContentSection } from "@/components/ui/content-section";
import { RetryNotice } from "@/components/ui/retry-notice";
import { TextButton } from "@/components/ui/text-button";
import { TileGrid } from "@/components/ui/tile-grid";
import { useBreederListings } from "@/hooks/breeders/use-breeder-listings";
import { t } from "@/i18n";

import { EmptySectionCard } from "./empty-section-card";

const MAX_CARD_COUNT = 4;

export function AvailableListingsSection({ magazine, isOwner }: { magazine: Magazine; isOwner?: boolean }) {
  const { slug, availableCount } = magazine;
  const { data: listings, error, refetch } = useBreederListings(slug);

  function renderContent(): ReactNode {
    if (availableCount === 0 || listings?.length === 0) {
      const message = t(isOwner ? "breeders.listings.emptyOwner" : "breeders.listings.emptyVisitor");
      return <EmptySectionCard icon="egg-outline" title={t("breeders.listings.emptyTitle")} message={message} />;
    }
    if (listings) {
      return (
        <TileGrid>
          {listings.slice(0, MAX_CARD_COUNT).map((listing) => (
            <ListingCard key={listing.id} isBreederHidden listing={listing} />
          ))}
        </TileGrid>
      );
    }
    if (error) return <RetryNotice error={error} onRetry={refetch} />;
    return <ListingGridSkeleton cardCount={Math.min(availableCount, MAX_CARD_COUNT)} />;
  }

  const seeAllButton = availableCount > MAX_CARD_COUNT && (
    <TextButton
      label={t("breeders.seeAll", { count: availableCount })}
      accessibilityLabel={t("breeders.listings.seeAllLabel")}
      onPress={() => router.navigate(`/b/${slug}/listings`)}
    />
  );
  return (
    <ContentSection isProminent title={t("breeders.listings.title")} accessory={seeAllButton}>
      {renderContent()}
    </ContentSection>
  );
}
