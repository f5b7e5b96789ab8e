import { StyleSheet, View } from "react-native";

import type { Magazine } from "@/api/schema";
import type { PhotoDraft } from "@/api/upload-photo";
import { CoverBackdrop } from "@/components/breeders/cover-backdrop";
import { describeRating } from "@/components/reviews/rating-line";
import { StarRow } from "@/components/reviews/star-row";
import { AppText } from "@/components/ui/app-text";
import { Scrim } from "@/components/ui/scrim";
import { HStack, VStack } from "@/components/ui/stack";
import { SCREEN_MARGIN } from "@/constants/layout";
import { t } from "@/i18n";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { formatRating } from "@/utils/reviews/star-rating";

export const COVER_HEIGHT = 350;
const MAX_LARGE_TITLE_LENGTH = 28;

interface MagazineCoverProps {
  magazine: Magazine;
  /** Separate from `magazine`, because the editor previews a photo that is not saved yet. */
  cover: PhotoDraft | null;
}

export function MagazineCover({ magazine, cover }: MagazineCoverProps) {
  const { name, city, joinedYear, rating, reviewCount, availableCount } = magazine;
  const availability = availableCount > 0 && t("breeders.availableCount", { count: availableCount });
  const ratingText =
    rating === null
      ? t("reviews.none")
      : joinWithDots(formatRating(rating), t("reviews.count", { count: reviewCount }));

  return (
    <View style={styles.cover}>
      <CoverBackdrop cover={cover} />
      <VStack gap="xs" style={styles.text}>
        {cover && <Scrim height="100%" />}
        <AppText variant="overline" color="photoForeground">
          {joinWithDots(city, t("breeders.joined", { year: joinedYear }))}
        </AppText>
        <AppText
          role="heading"
          variant={name.length > MAX_LARGE_TITLE_LENGTH ? "headline" : "screenTitle"}
          color="photoForeground"
        >
          {name}
        </AppText>
        <HStack gap="xs" accessible aria-label={joinWithCommas(describeRating(magazine), availability)}>
          {rating !== null && <StarRow rating={rating} />}
          <AppText variant="caption" color="photoForeground" style={styles.facts}>
            {joinWithDots(ratingText, availability)}
          </AppText>
        </HStack>
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: COVER_HEIGHT, justifyContent: "flex-end" },
  // The top padding holds the scrim's fade, and keeps a long name below the header buttons.
  text: { padding: SCREEN_MARGIN, paddingTop: 128 },
  facts: { flex: 1 },
});
