import { router } from "expo-router";
import { StyleSheet } from "react-native";

import type { StorySummary } from "@/api/schema";
import { PhotoImage, Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Scrim } from "@/components/ui/scrim";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { formatReadingTime, formatStoryCategory, getPublicationDate } from "@/utils/posts/story-text";

interface StoryCardProps {
  story: StorySummary;
}

function openStory(story: StorySummary): void {
  router.navigate(`/stories/${story.id}`);
}

function formatCardLabel(story: StorySummary): string {
  return joinWithCommas(story.title, formatStoryCategory(story), formatReadingTime(story));
}

export function LeadStoryCard({ story }: StoryCardProps) {
  const isFromToday = getPublicationDate(story) === useCurrentDate();
  return (
    <Touchable aria-label={formatCardLabel(story)} onPress={() => openStory(story)} style={styles.lead}>
      <PhotoImage isFullSize photo={story.cover} style={StyleSheet.absoluteFill} />
      <VStack>
        <Scrim height="100%" />
        <VStack gap="xs" style={styles.leadText}>
          <AppText variant="overline" color="photoForeground">
            {t(isFromToday ? "posts.today.storyOfTheDay" : "posts.today.latestStory")}
          </AppText>
          <AppText variant="headline" color="photoForeground" numberOfLines={4}>
            {story.title}
          </AppText>
          <AppText variant="caption" color="photoForeground" numberOfLines={1}>
            {joinWithDots(formatReadingTime(story), story.featuredBreeder?.name)}
          </AppText>
        </VStack>
      </VStack>
    </Touchable>
  );
}

export function StoryCard({ story }: StoryCardProps) {
  return (
    <Card accessibilityLabel={formatCardLabel(story)} onPress={() => openStory(story)} style={styles.story}>
      <VStack gap="xs" isFlexible>
        <AppText variant="overline" color="accentText">
          {formatStoryCategory(story)}
        </AppText>
        <AppText variant="cardTitle" numberOfLines={3} style={styles.storyTitle}>
          {story.title}
        </AppText>
        <AppText variant="caption" color="mutedForeground" numberOfLines={1}>
          {joinWithDots(formatReadingTime(story), story.featuredBreeder?.name)}
        </AppText>
      </VStack>
      <Thumbnail photo={story.cover} size={88} />
    </Card>
  );
}

export function ColumnCard({ story }: StoryCardProps) {
  return (
    <Card accessibilityLabel={formatCardLabel(story)} onPress={() => openStory(story)} style={styles.column}>
      <PhotoImage isFullSize photo={story.cover} style={styles.columnCover} />
      <VStack gap="xs" style={styles.columnText}>
        <AppText variant="overline" color="accentText">
          {joinWithDots(formatStoryCategory(story), formatReadingTime(story))}
        </AppText>
        <AppText variant="sectionTitle">{story.title}</AppText>
        {story.summary !== "" && (
          <AppText color="mutedForeground" numberOfLines={3}>
            {story.summary}
          </AppText>
        )}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: { justifyContent: "flex-end", minHeight: 330, overflow: "hidden", borderRadius: radiusScale.sheet },
  // The top padding is the room in which the scrim fades out.
  leadText: { padding: 18, paddingTop: 64 },
  story: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.md,
    padding: spacingScale.md,
    paddingLeft: spacingScale.lg,
  },
  storyTitle: { fontSize: 17, lineHeight: 22 },
  column: { overflow: "hidden", padding: 0 },
  columnCover: { aspectRatio: 16 / 9 },
  columnText: { padding: spacingScale.lg },
});
