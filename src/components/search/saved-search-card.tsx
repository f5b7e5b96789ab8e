import { View } from "react-native";

import type { ListingCount, ListingSummary, SavedSearchDetail } from "@/api/schema";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { PREVIEW_LISTING_COUNT, useSavedSearchCard } from "@/hooks/search/use-saved-search-card";
import { useSetAlertEnabled } from "@/hooks/search/use-saved-searches";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { getCountTextValues } from "@/utils/search/filter-text";

function formatMatchCount(listingCount: ListingCount | undefined): string {
  if (!listingCount) return t("search.filters.showResults");
  if (listingCount.count === 0) return t("search.saved.noMatches");
  return t("search.results.available", getCountTextValues(listingCount));
}

export function SavedSearchCard({ savedSearch }: { savedSearch: SavedSearchDetail }) {
  const styles = useStyles();
  const { Toggle } = useServices();
  const setAlertEnabled = useSetAlertEnabled();
  const { title, details, newestListings, listingCount, showInDiscover, confirmDeletion } =
    useSavedSearchCard(savedSearch);
  const matchText = formatMatchCount(listingCount);

  return (
    <Card style={styles.card}>
      <HStack gap="md">
        <VStack isFlexible>
          <AppText role="heading" variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          {details.length > 0 && (
            <AppText variant="caption" color="mutedForeground">
              {joinWithDots(...details)}
            </AppText>
          )}
        </VStack>
        <Toggle
          label={t("search.saved.alertsFor", { title })}
          value={savedSearch.isEnabled}
          onChange={(isEnabled) => setAlertEnabled(savedSearch.id, isEnabled)}
        />
      </HStack>
      {listingCount?.count !== 0 && (
        <Touchable aria-label={t("search.saved.show", { title })} onPress={showInDiscover}>
          <MatchThumbnails listings={newestListings} />
        </Touchable>
      )}
      <HStack justify="space-between" style={styles.footer}>
        <TextButton
          label={matchText}
          icon="chevron-forward"
          accessibilityLabel={joinWithCommas(title, matchText)}
          onPress={showInDiscover}
        />
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t("search.saved.delete", { title })}
          onPress={confirmDeletion}
        />
      </HStack>
    </Card>
  );
}

function MatchThumbnails({ listings }: { listings: ListingSummary[] }) {
  const styles = useStyles();
  const cells = Array.from({ length: PREVIEW_LISTING_COUNT }, (_, index) => listings[index]);
  return (
    <HStack gap="sm" style={styles.thumbnails}>
      {cells.map((listing, index) => (
        <View key={index} style={styles.cell}>
          {listing && <PhotoImage photo={listing.photo} style={styles.photo} />}
        </View>
      ))}
    </HStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingBottom: spacingScale.xs },
  thumbnails: { paddingTop: spacingScale.md },
  cell: { flex: 1, aspectRatio: 1, borderRadius: radiusScale.thumbnail, backgroundColor: colors.background },
  photo: { flex: 1, borderRadius: radiusScale.thumbnail },
  footer: { marginTop: spacingScale.xs, marginRight: -spacingScale.sm },
}));
