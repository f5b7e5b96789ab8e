import { router } from "expo-router";
import { View } from "react-native";

import { ListingCard } from "@/components/listings/listing-card";
import { ListingGridSkeleton } from "@/components/listings/listing-grid-skeleton";
import { SaveListingButton } from "@/components/listings/save-listing-button";
import { AppText } from "@/components/ui/app-text";
import { EmptyMessage } from "@/components/ui/empty-message";
import { Icon } from "@/components/ui/icon";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useSavedListings } from "@/hooks/listings/use-saved-listings";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

export function SavedListingsScreen() {
  const query = useSavedListings();
  return (
    <StackScreen title={t("listings.saved.title")}>
      <PagedList
        layout="grid"
        query={query}
        renderItem={({ id, listing }) =>
          listing ? <ListingCard listing={listing} /> : <WithdrawnCard listingId={id} />
        }
        skeleton={<ListingGridSkeleton />}
        empty={
          <EmptyMessage
            icon="heart-outline"
            title={t("listings.saved.emptyTitle")}
            message={t("listings.saved.emptyMessage")}
            action={{ label: t("listings.browse"), onPress: () => router.dismissTo("/") }}
          />
        }
      />
    </StackScreen>
  );
}

function WithdrawnCard({ listingId }: { listingId: string }) {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.placeholder}>
        <Icon name="eye-off-outline" size={40} color="mutedForeground" />
      </View>
      <View accessible style={styles.text}>
        <AppText variant="cardTitle">{t("listings.saved.withdrawnTitle")}</AppText>
        <AppText variant="caption" color="mutedForeground">
          {t("listings.saved.withdrawnMessage")}
        </AppText>
      </View>
      <SaveListingButton isOnCard listingId={listingId} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.card,
    backgroundColor: colors.muted,
  },
  text: { gap: 1, padding: 2, paddingTop: spacingScale.sm },
}));
