import { View } from "react-native";

import type { ListingSummary } from "@/api/schema";
import { SexIcon } from "@/components/catalog/sex-icon";
import { ListingStatusBadge } from "@/components/listings/listing-status-badge";
import { SaveListingButton } from "@/components/listings/save-listing-button";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { HStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useOpenListing } from "@/hooks/listings/use-open-listing";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatAge, formatMorphTitle } from "@/utils/animal-text";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { formatPrice } from "@/utils/number-text";

interface ListingCardProps {
  listing: ListingSummary;
  /** For a list of one breeder's listings. */
  isBreederHidden?: boolean;
}

export function ListingCard({ listing, isBreederHidden }: ListingCardProps) {
  const styles = useStyles();
  const currentDate = useCurrentDate();
  const openListing = useOpenListing();
  const isOwner = useOptionalAccount()?.id === listing.breederId;
  const speciesName = useSpeciesName(listing.species, "shortName");
  const title = formatMorphTitle(listing.morphs);
  const price = formatPrice(listing.price, listing.currency);
  const sex = t(`catalog.sex.${listing.sex}`);
  const isAvailable = listing.status === "available";
  const accessibilityLabel = joinWithCommas(
    title,
    sex,
    formatAge(listing.hatchDate, currentDate, "long"),
    speciesName,
    price,
    listing.breederName,
    !isAvailable && t(`listings.status.${listing.status}`),
  );

  return (
    <View>
      <Touchable aria-label={accessibilityLabel} onPress={() => openListing(listing)}>
        <View>
          <PhotoImage photo={listing.photo} style={styles.photo} />
          {!isAvailable && (
            <View style={styles.status}>
              <ListingStatusBadge status={listing.status} />
            </View>
          )}
          <View style={styles.price}>
            <AppText variant="numeric" numberOfLines={1}>
              {price}
            </AppText>
          </View>
        </View>
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={1}>
            {title}
          </AppText>
          <HStack gap="xs">
            <SexIcon sex={listing.sex} size={13} />
            <AppText variant="caption" numberOfLines={1} style={styles.facts}>
              {joinWithDots(sex, formatAge(listing.hatchDate, currentDate, "short"), speciesName)}
            </AppText>
          </HStack>
          {!isBreederHidden && (
            <AppText variant="caption" color="mutedForeground" numberOfLines={1}>
              {listing.breederName}
            </AppText>
          )}
        </View>
      </Touchable>
      {!isOwner && <SaveListingButton isOnCard listingId={listing.id} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  photo: { aspectRatio: 1, borderRadius: radiusScale.card },
  status: { position: "absolute", top: spacingScale.sm, left: spacingScale.sm },
  price: {
    position: "absolute",
    bottom: spacingScale.sm,
    left: spacingScale.sm,
    maxWidth: "90%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radiusScale.full,
    backgroundColor: colors.card,
  },
  text: { gap: 1, padding: 2, paddingTop: spacingScale.sm },
  facts: { flex: 1 },
}));
