import { router } from "expo-router";

import type { Story, UserSummary } from "@/api/schema";
import { Avatar } from "@/components/media/avatar";
import { ArticleMarkdown } from "@/components/posts/article-markdown";
import { StoryCard } from "@/components/posts/story-cards";
import { ContentSection } from "@/components/ui/content-section";
import { Divider } from "@/components/ui/divider";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { VStack } from "@/components/ui/stack";
import { useStoryFeed } from "@/hooks/posts/use-story-queries";
import { t } from "@/i18n";
import { formatDate } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";
import { formatReadingTime, getPublicationDate } from "@/utils/posts/story-text";

const SUGGESTION_COUNT = 2;

export function StoryArticle({ story }: { story: Story }) {
  const { author, featuredBreeder } = story;
  const authorName = author?.name ?? t("posts.story.defaultAuthor");
  return (
    <VStack gap="xl">
      <VStack>
        <Divider />
        <ListRow
          title={authorName}
          subtitle={joinWithDots(formatDate(getPublicationDate(story), "long"), formatReadingTime(story))}
          leading={<Avatar name={authorName} photo={author?.avatar ?? null} />}
        />
        <Divider />
      </VStack>
      <ArticleMarkdown source={story.body} />
      {featuredBreeder && <FeaturedBreeder breeder={featuredBreeder} />}
      <NextStories story={story} />
    </VStack>
  );
}

function FeaturedBreeder({ breeder }: { breeder: UserSummary }) {
  return (
    <ContentSection title={t("posts.story.featuredBreeder")}>
      <RowGroup>
        <ListRow
          title={breeder.name}
          subtitle={t("posts.story.visitBreeder")}
          leading={<Avatar name={breeder.name} photo={breeder.avatar} size={52} />}
          onPress={() => router.navigate(`/b/${breeder.breederSlug}`)}
        />
      </RowGroup>
    </ContentSection>
  );
}

/** The stories that follow `story` in its feed. After the oldest come the newest. */
function NextStories({ story }: { story: Story }) {
  const stories = useStoryFeed(story.kind).data ?? [];
  const olderStories = stories.filter(({ publishedAt }) => publishedAt < story.publishedAt);
  const newerStories = stories.filter(({ publishedAt }) => publishedAt > story.publishedAt);
  const nextStories = [...olderStories, ...newerStories].slice(0, SUGGESTION_COUNT);
  if (nextStories.length === 0) return null;
  return (
    <ContentSection isProminent title={t("posts.story.keepReading")}>
      {nextStories.map((nextStory) => (
        <StoryCard key={nextStory.id} story={nextStory} />
      ))}
    </ContentSection>
  );
}
