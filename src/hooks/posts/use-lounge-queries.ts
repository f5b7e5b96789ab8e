import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import type { LoungePost, PostComment } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { findCachedItem, postKeys, updateCachedFeedPost } from "@/hooks/posts/post-cache";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";

export function useLoungeFeed(): PagedQuery<LoungePost> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: postKeys.lounge,
    fetchPage: (cursor) => unwrapResponse(api.GET("/posts", { params: { query: { cursor } } })),
  });
}

/** Starts from the feed's copy of the post, and gives the feed each newer copy. */
export function usePostQuery(postId: string): UseQueryResult<LoungePost> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: postKeys.getPostKey(postId),
    queryFn: async () => {
      const post = await unwrapResponse(api.GET("/posts/{id}", { params: { path: { id: postId } } }));
      updateCachedFeedPost(queryClient, postId, post);
      return post;
    },
    initialData: () => findCachedItem<LoungePost>(queryClient, postKeys.lounge, postId),
    staleTime: 0,
  });
}

/** The comments are ordered newest first. */
export function useCommentsQuery(postId: string): PagedQuery<PostComment> {
  const api = useApi();
  return usePagedQuery({
    queryKey: postKeys.getCommentsKey(postId),
    fetchPage: (cursor) =>
      unwrapResponse(api.GET("/posts/{id}/comments", { params: { path: { id: postId }, query: { cursor } } })),
    staleTime: 0,
  });
}
