import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { StorySummary } from "@/api/schema";
import { StoriesSkeleton } from "@/components/posts/feed-skeletons";
import { ColumnCard, LeadStoryCard, StoryCard } from "@/components/posts/story-cards";
import { SectionHeading } from "@/components/ui/content-section";
import { EmptyMessage } from "@/components/ui/empty-message";
import { PagedList } from "@/components/ui/paged-list";
import { TabScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useStoryFeed } from "@/hooks/posts/use-story-queries";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatDate } from "@/utils/date-text";
import { formatDayHeading } from "@/utils/posts/story-text";

const STORY_KINDS = ["story", "column"] as const;

export function TodayScreen() {
  const currentDate = useCurrentDate();
  const [kind, setKind] = useState<StorySummary["kind"]>("story");
  return (
    <TabScreen title={t("common.tabs.today")} overline={formatDate(currentDate, "weekday")}>
      <View style={styles.segments}>
        <SegmentedControl
          label={t("posts.today.sections")}
          options={STORY_KINDS.map((value) => ({ value, label: t(`posts.today.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <StoryFeed key={kind} kind={kind} />
    </TabScreen>
  );
}

function StoryFeed({ kind }: Pick<StorySummary, "kind">) {
  const currentDate = useCurrentDate();
  const feedQuery = useStoryFeed(kind);

  function renderStory(story: StorySummary, index: number): ReactElement {
    if (kind === "column") return <ColumnCard story={story} />;
    const previousStory = feedQuery.data?.[index - 1];
    if (!previousStory) return <LeadStoryCard story={story} />;
    const dayHeading = formatDayHeading(story, previousStory, currentDate);
    return (
      <>
        {dayHeading !== null && (
          <View style={styles.dayHeading}>
            <SectionHeading title={dayHeading} />
          </View>
        )}
        <StoryCard story={story} />
      </>
    );
  }

  return (
    <PagedList
      layout="cards"
      query={feedQuery}
      renderItem={renderStory}
      skeleton={<StoriesSkeleton />}
      empty={
        <EmptyMessage
          icon={kind === "story" ? "newspaper-outline" : "book-outline"}
          title={t(`posts.today.empty.${kind}.title`)}
          message={t(`posts.today.empty.${kind}.message`)}
          action={{ label: t("posts.today.empty.action"), onPress: () => router.navigate("/lounge") }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.md },
  dayHeading: { paddingVertical: spacingScale.sm },
});
