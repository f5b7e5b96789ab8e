import { StyleSheet, Text } from "react-native";

import type { ListingSummary } from "@/api/schema";
import { SexIcon } from "@/components/catalog/sex-icon";
import { ListingStatusBadge } from "@/components/listings/listing-status-badge";
import { TraitChips } from "@/components/listings/trait-chips";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { HStack, VStack } from "@/components/ui/stack";
import { StatTile } from "@/components/ui/stat-tile";
import { TileGrid } from "@/components/ui/tile-grid";
import { spacingScale } from "@/constants/layout";
import { fontFamilies } from "@/constants/text-variants";
import { useSpecies, useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatAge, formatMorphTitle } from "@/utils/animal-text";
import { formatDate } from "@/utils/date-text";
import { formatPrice } from "@/utils/number-text";

const statusNotices = {
  reserved: { tone: "accent", icon: "bookmark-outline" },
  sold: { tone: "neutral", icon: "home-outline" },
  withdrawn: { tone: "neutral", icon: "eye-off-outline" },
} as const;

interface ListingOverviewProps {
  listing: ListingSummary;
  season: number | undefined;
  isOwner: boolean;
}

/** The part of the detail screen that a card's data can fill. */
export function ListingOverview({ listing, season, isOwner }: ListingOverviewProps) {
  const currentDate = useCurrentDate();
  const { status, sex, hatchDate } = listing;
  return (
    <>
      <ListingHeading listing={listing} />
      {status !== "available" && (
        <Notice {...statusNotices[status]} text={t(`listings.notice.${isOwner ? "owner" : "keeper"}.${status}`)} />
      )}
      {listing.morphs.length > 0 && <TraitChips speciesId={listing.species} morphs={listing.morphs} />}
      <TileGrid>
        <StatTile
          label={t("listings.detail.sex")}
          leading={<SexIcon sex={sex} />}
          value={t(`catalog.sex.${sex}`)}
          caption={season === undefined ? undefined : t("listings.detail.season", { season })}
        />
        <StatTile
          label={t("listings.detail.hatched")}
          value={hatchDate === null ? t("listings.detail.notRecorded") : formatDate(hatchDate)}
          caption={formatAge(hatchDate, currentDate, "long")}
        />
      </TileGrid>
    </>
  );
}

function ListingHeading({ listing }: { listing: ListingSummary }) {
  const species = useSpecies(listing.species);
  const speciesName = useSpeciesName(listing.species);
  return (
    <VStack>
      <HStack align="flex-start" style={styles.titleRow}>
        <AppText role="heading" variant="headline" numberOfLines={3} style={styles.title}>
          {formatMorphTitle(listing.morphs)}
        </AppText>
        <AppText variant="numericLarge">{formatPrice(listing.price, listing.currency)}</AppText>
      </HStack>
      <HStack gap="sm" align="flex-start" justify="space-between">
        <AppText color="mutedForeground" style={styles.species}>
          {speciesName}
          {species && <Text style={styles.scientificName}> · {species.scientificName}</Text>}
        </AppText>
        <ListingStatusBadge status={listing.status} />
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexWrap: "wrap", columnGap: spacingScale.md },
  // A price that would leave the title less than this moves below it.
  title: { flexGrow: 1, flexBasis: "65%" },
  species: { flexShrink: 1 },
  scientificName: { fontFamily: fontFamilies.italic },
});
