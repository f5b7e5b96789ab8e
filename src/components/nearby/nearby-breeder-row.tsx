import type { NearbyBreeder } from "@/api/schema";
import { Thumbnail } from "@/components/media/photo-image";
import { describeRating, RatingLine } from "@/components/reviews/rating-line";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { joinWithCommas } from "@/utils/join-text";
import { formatDistance } from "@/utils/units";

interface NearbyBreederRowProps {
  breeder: NearbyBreeder;
  isSelected?: boolean;
  onPress: () => void;
}

export function NearbyBreederRow({ breeder, isSelected = false, onPress }: NearbyBreederRowProps) {
  const styles = useStyles();
  const distanceUnit = usePreferencesStore((state) => state.distanceUnit);
  const distance = formatDistance(breeder.distanceKm, distanceUnit);
  const availability = t("nearby.availableCount", { count: breeder.availableCount });
  const accessibilityLabel = joinWithCommas(
    breeder.name,
    t("nearby.distance", { distance }),
    describeRating(breeder),
    availability,
    isSelected && t("common.selected"),
  );

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Thumbnail photo={breeder.avatar ?? breeder.cover} />
      <VStack isFlexible>
        <HStack gap="sm">
          <AppText variant="emphasis" numberOfLines={2} style={styles.name}>
            {breeder.name}
          </AppText>
          <AppText variant="numeric">{distance}</AppText>
        </HStack>
        <RatingLine rating={breeder.rating} reviewCount={breeder.reviewCount} detail={availability} />
      </VStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.md,
    padding: spacingScale.sm,
    paddingRight: spacingScale.lg,
  },
  selectedRow: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { flex: 1 },
}));
