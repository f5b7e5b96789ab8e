import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { Story, StorySummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { findCachedItem, postKeys } from "@/hooks/posts/post-cache";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";

export function useStoryFeed(kind: StorySummary["kind"]): PagedQuery<StorySummary> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: postKeys.getStoriesKey(kind),
    // The tab stays mounted, so only a new subscription refetches a stale feed when the user returns to it.
    subscribed: useIsFocused(),
    fetchPage: (cursor) => unwrapResponse(api.GET("/stories", { params: { query: { kind, cursor } } })),
  });
}

interface StoryState {
  storyQuery: UseQueryResult<Story>;
  /** Comes from a feed while the story is loading. */
  summary: StorySummary | undefined;
}

export function useStory(storyId: string): StoryState {
  const api = useApi();
  const queryClient = useQueryClient();
  const storyQuery = useQuery({
    queryKey: postKeys.getStoryKey(storyId),
    queryFn: () => unwrapResponse(api.GET("/stories/{id}", { params: { path: { id: storyId } } })),
  });
  const findInFeed = (kind: StorySummary["kind"]) =>
    findCachedItem<StorySummary>(queryClient, postKeys.getStoriesKey(kind), storyId);
  return { storyQuery, summary: storyQuery.data ?? findInFeed("story") ?? findInFeed("column") };
}
