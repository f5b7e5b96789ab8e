import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { LoungePost, StorySummary } from "@/api/schema";
import type { Page } from "@/hooks/use-paged-query";

export const postKeys = {
  lounge: [...queryKeyRoots.posts, "lounge"],
  getPostKey: (postId: string) => [...queryKeyRoots.posts, "post", postId],
  getCommentsKey: (postId: string) => [...queryKeyRoots.posts, "comments", postId],
  getStoriesKey: (kind: StorySummary["kind"]) => [...queryKeyRoots.posts, "stories", kind],
  getStoryKey: (storyId: string) => [...queryKeyRoots.posts, "story", storyId],
};

export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): Item | undefined {
  const pages = queryClient.getQueryData<InfiniteData<Page<Item>>>(listKey)?.pages ?? [];
  return pages.flatMap((page) => page.items).find((item) => item.id === itemId);
}

function updateCachedData<Data>(queryClient: QueryClient, queryKey: QueryKey, updateData: (data: Data) => Data): void {
  queryClient.setQueryData<Data>(queryKey, (data) => data && updateData(data));
  // A response that was requested before the write would overwrite it.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: "fetching" });
}

function updateCachedPages<Item>(
  queryClient: QueryClient,
  listKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  updateCachedData<InfiniteData<Page<Item>>>(queryClient, listKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) })),
  }));
}

export function removeCachedItem(queryClient: QueryClient, listKey: QueryKey, itemId: string): void {
  updateCachedPages<{ id: string }>(queryClient, listKey, (items) => items.filter((item) => item.id !== itemId));
}

export function prependCachedItem(queryClient: QueryClient, listKey: QueryKey, newItem: { id: string }): void {
  // A refetch can have loaded the item already.
  removeCachedItem(queryClient, listKey, newItem.id);
  updateCachedPages(queryClient, listKey, (items, pageIndex) => (pageIndex === 0 ? [newItem, ...items] : items));
}

/** Applies `changes` to the post in the feed and on its own screen. */
export function updateCachedPost(queryClient: QueryClient, postId: string, changes: Partial<LoungePost>): void {
  updateCachedFeedPost(queryClient, postId, changes);
  updateCachedData<LoungePost>(queryClient, postKeys.getPostKey(postId), (post) => ({ ...post, ...changes }));
}

export function updateCachedFeedPost(queryClient: QueryClient, postId: string, changes: Partial<LoungePost>): void {
  updateCachedPages<LoungePost>(queryClient, postKeys.lounge, (posts) =>
    posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
  );
}
