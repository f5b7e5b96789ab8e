import { router } from "expo-router";
import { StyleSheet } from "react-native";

import type { BreederSummary } from "@/api/schema";
import { Avatar } from "@/components/media/avatar";
import { describeRating, RatingLine } from "@/components/reviews/rating-line";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { shortenCityName } from "@/utils/nearby/nearby-text";
import { formatDistance } from "@/utils/units";

export function ListingBreederRow({ breeder, distanceKm }: { breeder: BreederSummary; distanceKm: number | null }) {
  const distanceUnit = usePreferencesStore((state) => state.distanceUnit);
  const distance = distanceKm !== null && t("nearby.distance", { distance: formatDistance(distanceKm, distanceUnit) });
  const city = breeder.city && shortenCityName(breeder.city);
  return (
    <Touchable
      aria-label={joinWithCommas(breeder.name, describeRating(breeder), breeder.city, distance)}
      onPress={() => router.navigate(`/b/${breeder.slug}`)}
      style={styles.row}
    >
      <Avatar name={breeder.name} photo={breeder.avatar} size={46} />
      <VStack isFlexible>
        <AppText variant="emphasis" numberOfLines={2}>
          {breeder.name}
        </AppText>
        <RatingLine rating={breeder.rating} reviewCount={breeder.reviewCount} detail={joinWithDots(city, distance)} />
      </VStack>
      <Icon name="chevron-forward" size={16} color="mutedForeground" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacingScale.md },
});
