import { StyleSheet } from "react-native";

import type { Magazine } from "@/api/schema";
import { describeRating } from "@/components/reviews/rating-line";
import { StarRow } from "@/components/reviews/star-row";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { HStack, VStack } from "@/components/ui/stack";
import { fontFamilies } from "@/constants/text-variants";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { formatNumber } from "@/utils/number-text";
import { formatRating, listStarBuckets } from "@/utils/reviews/star-rating";

/** The mean rating beside the distribution of the stars. */
export function RatingSummary({ magazine }: { magazine: Magazine }) {
  const { rating, reviewCount, starCounts } = magazine;
  if (rating === null) return null;

  const buckets = listStarBuckets(starCounts);
  return (
    <Card accessibilityLabel={joinWithCommas(describeRating(magazine), ...buckets.map((bucket) => bucket.label))}>
      <HStack gap="xl">
        <VStack gap="xs" align="center">
          <AppText variant="screenTitle" style={styles.rating}>
            {formatRating(rating)}
          </AppText>
          <StarRow rating={rating} size={16} />
          <AppText variant="caption" color="mutedForeground">
            {t("reviews.count", { count: reviewCount })}
          </AppText>
        </VStack>
        <VStack aria-hidden isFlexible>
          {buckets.map(({ stars, count, label }) => (
            <HStack key={stars} gap="sm">
              <AppText variant="caption" color="mutedForeground" style={styles.stars}>
                {stars}
              </AppText>
              <VStack isFlexible>
                <ProgressBar label={label} fraction={count / reviewCount} color="accent" />
              </VStack>
              <AppText variant="caption" color="mutedForeground" align="right" style={styles.count}>
                {formatNumber(count)}
              </AppText>
            </HStack>
          ))}
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  rating: { fontSize: 44, lineHeight: 48 },
  stars: { fontFamily: fontFamilies.monospace },
  count: { minWidth: 24 },
});
