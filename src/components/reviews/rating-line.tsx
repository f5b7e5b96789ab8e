import { StyleSheet } from "react-native";

import type { Magazine } from "@/api/schema";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { HStack } from "@/components/ui/stack";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";
import { formatRating } from "@/utils/reviews/star-rating";

type Rating = Pick<Magazine, "rating" | "reviewCount">;

/** Returns "Rated 4.9 out of 5, 37 reviews", for the label of the card around a RatingLine. */
export function describeRating({ rating, reviewCount }: Rating): string {
  if (rating === null) return t("reviews.none");
  return t("reviews.ratingLabel", { rating: formatRating(rating), count: reviewCount });
}

/** A star and "4.9 (37)", followed by `detail`. */
export function RatingLine({ rating, reviewCount, detail }: Rating & { detail?: string }) {
  const text =
    rating === null ? t("reviews.none") : t("reviews.shortRating", { rating: formatRating(rating), reviewCount });
  return (
    <HStack gap="xs">
      {rating !== null && <Icon name="star" size={13} color="accent" />}
      <AppText variant="caption" color="mutedForeground" numberOfLines={1} style={styles.text}>
        {joinWithDots(text, detail)}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
