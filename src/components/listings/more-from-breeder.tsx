import { router } from "expo-router";

import type { ListingSummary } from "@/api/schema";
import { ListingCard } from "@/components/listings/listing-card";
import { ContentSection } from "@/components/ui/content-section";
import { TextButton } from "@/components/ui/text-button";
import { TileGrid } from "@/components/ui/tile-grid";
import { useBreederListings } from "@/hooks/breeders/use-breeder-listings";
import { t } from "@/i18n";

const MAX_CARD_COUNT = 4;

export function MoreFromBreeder({ listing }: { listing: ListingSummary }) {
  const otherListings = useBreederListings(listing.breederSlug).data?.filter(({ id }) => id !== listing.id) ?? [];
  if (otherListings.length === 0) return null;

  const seeAllButton = otherListings.length > MAX_CARD_COUNT && (
    <TextButton
      label={t("listings.detail.seeAll")}
      onPress={() => router.navigate(`/b/${listing.breederSlug}/listings`)}
    />
  );
  return (
    <ContentSection isProminent title={t("listings.detail.moreFromBreeder")} accessory={seeAllButton}>
      <TileGrid>
        {otherListings.slice(0, MAX_CARD_COUNT).map((otherListing) => (
          <ListingCard key={otherListing.id} isBreederHidden listing={otherListing} />
        ))}
      </TileGrid>
    </ContentSection>
  );
}
