import type { ListingDetail } from "@/api/schema";
import { WelfareNote } from "@/components/genetics/welfare-note";
import { ListingBreederRow } from "@/components/listings/listing-breeder-row";
import { ListingParentTile } from "@/components/listings/listing-parent-tile";
import { MoreFromBreeder } from "@/components/listings/more-from-breeder";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { Divider } from "@/components/ui/divider";
import { VStack } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/tile-grid";
import { t } from "@/i18n";
import { formatIsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";

/** The part of the detail screen that needs more than a card's data. */
export function ListingSections({ listing, isOwner }: { listing: ListingDetail; isOwner: boolean }) {
  return (
    <>
      {(listing.sire || listing.dam) && (
        <TileGrid>
          <ListingParentTile parentRole="sire" parent={listing.sire} />
          <ListingParentTile parentRole="dam" parent={listing.dam} />
        </TileGrid>
      )}
      <ListingBreederRow breeder={listing.breeder} distanceKm={listing.distanceKm} />
      <VStack gap="lg">
        <Divider />
        <ContentSection isProminent title={t("listings.detail.about", { name: listing.name })}>
          {listing.description !== "" && <AppText selectable>{listing.description}</AppText>}
          <AppText variant="caption" color="mutedForeground">
            {t("listings.detail.listedOn", { date: formatDate(formatIsoDate(new Date(listing.createdAt))) })}
          </AppText>
        </ContentSection>
        <WelfareNote species={listing.species} morphs={listing.morphs} sex={listing.sex} />
        {!isOwner && <MoreFromBreeder listing={listing} />}
      </VStack>
    </>
  );
}
