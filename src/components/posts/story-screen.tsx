import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { isNotFoundError } from "@/api/api-error";
import { PhotoImage } from "@/components/media/photo-image";
import { ParagraphsSkeleton } from "@/components/posts/feed-skeletons";
import { StoryArticle } from "@/components/posts/story-article";
import { AppText } from "@/components/ui/app-text";
import { HeroScreen } from "@/components/ui/hero-screen";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { QueryError } from "@/components/ui/query-error";
import { VStack } from "@/components/ui/stack";
import { useStory } from "@/hooks/posts/use-story-queries";
import { t } from "@/i18n";
import { formatStoryCategory } from "@/utils/posts/story-text";

const COVER_HEIGHT_FRACTION = 0.42;

export function StoryScreen({ storyId }: { storyId: string }) {
  const { height } = useWindowDimensions();
  const { storyQuery, summary } = useStory(storyId);

  if (isNotFoundError(storyQuery.error)) {
    return (
      <NotFoundScreen
        title={t("posts.story.notFound.title")}
        message={t("posts.story.notFound.message")}
        action={{ label: t("posts.story.notFound.action"), onPress: () => router.dismissTo("/today") }}
      />
    );
  }

  function renderArticle(): ReactNode {
    if (storyQuery.data) return <StoryArticle story={storyQuery.data} />;
    if (storyQuery.error) return <QueryError error={storyQuery.error} onRetry={storyQuery.refetch} />;
    return <ParagraphsSkeleton />;
  }

  return (
    <HeroScreen
      isOverlapping
      title={summary?.title ?? ""}
      hero={<PhotoImage isFullSize photo={summary?.cover} style={{ height: height * COVER_HEIGHT_FRACTION }} />}
      onRefresh={storyQuery.refetch}
    >
      {summary && (
        <VStack gap="sm">
          <AppText variant="overline" color="accentText">
            {formatStoryCategory(summary)}
          </AppText>
          <AppText role="heading" variant="headline">
            {summary.title}
          </AppText>
          {summary.summary !== "" && (
            <AppText variant="article" color="mutedForeground">
              {summary.summary}
            </AppText>
          )}
        </VStack>
      )}
      {renderArticle()}
    </HeroScreen>
  );
}
