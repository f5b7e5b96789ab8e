import { StyleSheet, View } from "react-native";

import type { ReviewEntry } from "@/api/schema";
import { Avatar } from "@/components/media/avatar";
import { StarRow } from "@/components/reviews/star-row";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconCircle } from "@/components/ui/icon-circle";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatIsoDate } from "@/utils/calendar-date";
import { formatRelativeDay } from "@/utils/date-text";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";

interface ReviewCardProps {
  review: ReviewEntry;
  onOpenMenu: (review: ReviewEntry) => void;
}

export function ReviewCard({ review, onOpenMenu }: ReviewCardProps) {
  const account = useOptionalAccount();
  const currentDate = useCurrentDate();
  const { author, stars, text } = review;
  const name = author?.name ?? t("common.formerMember");
  const details = [
    formatRelativeDay(formatIsoDate(new Date(review.createdAt)), currentDate),
    review.editedAt !== null && t("reviews.edited"),
    author !== null && author.id === account?.id && t("reviews.yours"),
  ];

  return (
    <View>
      <Card accessibilityLabel={joinWithCommas(name, t("reviews.stars", { count: stars }), ...details, text)}>
        <HStack gap="md" style={styles.header}>
          {author ? <Avatar name={name} photo={author.avatar} /> : <IconCircle icon="person-outline" tone="neutral" />}
          <VStack isFlexible>
            <AppText variant="emphasis" numberOfLines={1}>
              {name}
            </AppText>
            <HStack style={styles.details}>
              <StarRow rating={stars} size={13} />
              <AppText variant="caption" color="mutedForeground">
                {joinWithDots(...details)}
              </AppText>
            </HStack>
          </VStack>
        </HStack>
        <AppText>{text}</AppText>
      </Card>
      <View style={styles.menuButton}>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t("reviews.menuLabel", { name })}
          onPress={() => onOpenMenu(review)}
        />
      </View>
    </View>
  );
}

export function ReviewCardsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonBlock key={index} height={120} radius="card" />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacingScale.sm, marginRight: spacingScale.xxl },
  details: { flexWrap: "wrap", columnGap: spacingScale.sm },
  // Outside the card, which a screen reader reads as one element.
  menuButton: { position: "absolute", top: spacingScale.sm, right: spacingScale.xs },
});
