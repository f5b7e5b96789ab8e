import { StyleSheet } from "react-native";

import type { ListingReference } from "@/api/schema";
import { SexIcon } from "@/components/catalog/sex-icon";
import { ListingStatusBadge } from "@/components/listings/listing-status-badge";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useOpenListing } from "@/hooks/listings/use-open-listing";
import { t } from "@/i18n";
import { formatMorphTitle } from "@/utils/animal-text";
import { joinWithCommas } from "@/utils/join-text";
import { formatPrice } from "@/utils/number-text";

export function ListingReferenceCard({ reference }: { reference: ListingReference }) {
  const openListing = useOpenListing();
  const listing = reference.summary;
  if (!listing) return <Notice tone="neutral" icon="pricetag-outline" text={t("chat.listingUnavailable")} />;

  const title = formatMorphTitle(listing.morphs);
  const price = formatPrice(listing.price, listing.currency);
  const label = joinWithCommas(title, t(`catalog.sex.${listing.sex}`), price, t(`listings.status.${listing.status}`));
  return (
    <Card accessibilityLabel={label} onPress={() => openListing(listing)} style={styles.card}>
      <Thumbnail photo={listing.photo} size={52} />
      <VStack isFlexible>
        <HStack gap="xs">
          <AppText variant="emphasis" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <SexIcon sex={listing.sex} size={16} />
        </HStack>
        <AppText variant="numeric" numberOfLines={1}>
          {price}
        </AppText>
      </VStack>
      <ListingStatusBadge status={listing.status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.md,
    padding: spacingScale.sm,
    paddingRight: spacingScale.md,
  },
  title: { flexShrink: 1 },
});
