import { StyleSheet } from "react-native";

import type { ListingSummary } from "@/api/schema";
import { SexIcon } from "@/components/catalog/sex-icon";
import { ListingStatusBadge } from "@/components/listings/listing-status-badge";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { useOpenListing } from "@/hooks/listings/use-open-listing";
import { t } from "@/i18n";
import { formatMorphTitle } from "@/utils/animal-text";
import { joinWithCommas } from "@/utils/join-text";
import { formatPrice } from "@/utils/number-text";

export function OwnListingRow({ listing, onOpenMenu }: { listing: ListingSummary; onOpenMenu: () => void }) {
  const openListing = useOpenListing();
  const morphTitle = formatMorphTitle(listing.morphs);
  const price = formatPrice(listing.price, listing.currency);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinWithCommas(listing.name, morphTitle, price, t(`listings.status.${listing.status}`))}
        onPress={() => openListing(listing)}
        style={styles.summary}
      >
        <Thumbnail photo={listing.photo} size={84} />
        <VStack isFlexible gap="xs">
          <AppText variant="cardTitle" numberOfLines={1}>
            {listing.name}
          </AppText>
          <HStack gap="xs">
            <SexIcon sex={listing.sex} size={13} />
            <AppText variant="caption" color="mutedForeground" numberOfLines={1} style={styles.morphs}>
              {morphTitle}
            </AppText>
          </HStack>
          <HStack style={styles.priceRow}>
            <AppText variant="numeric">{price}</AppText>
            <ListingStatusBadge status={listing.status} />
          </HStack>
        </VStack>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={t("listings.manage.optionsFor", { name: listing.name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacingScale.sm, paddingRight: spacingScale.xs },
  summary: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacingScale.md },
  morphs: { flex: 1 },
  priceRow: { flexWrap: "wrap", columnGap: spacingScale.sm },
});
