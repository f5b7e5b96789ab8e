import type { InfiniteData } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { ChatMessage, PageChatMessage, ReadMarker } from "@/api/schema";
import { queryClient } from "@/state/query-cache";
import { restartQueries } from "@/state/restart-queries";

/** The number of threads whose latest page stays on the device for reading offline. */
const MAX_CACHED_THREADS = 20;

export const chatQueryKeys = {
  /** The Chats list and the unread count. */
  overview: [...queryKeyRoots.chat, "overview"],
  threads: [...queryKeyRoots.chat, "thread"],
  messages: [...queryKeyRoots.chat, "messages"],
};

type MessagePages = InfiniteData<PageChatMessage>;

function updateMessages(peerId: string, updatePage: (items: ChatMessage[], pageIndex: number) => ChatMessage[]): void {
  const queryKey = [...chatQueryKeys.messages, peerId];
  // A response that is on its way can predate the event, and would overwrite it.
  if (queryClient.isFetching({ queryKey }) > 0) void restartQueries(queryKey);
  queryClient.setQueryData<MessagePages>(
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updatePage(page.items, index) })) },
  );
  void restartQueries(chatQueryKeys.overview);
}

/** Adds `message` to the loaded history of its thread, as seen by `userId`. A repeated message changes nothing. */
export function cacheMessage(userId: string, message: ChatMessage): void {
  const peerId = message.senderId === userId ? message.recipientId : message.senderId;
  updateMessages(peerId, (items, pageIndex) => {
    if (pageIndex > 0 || items.some((item) => item.id === message.id)) return items;
    return [message, ...items].sort((first, second) => second.sequence - first.sequence);
  });
  if (message.listing) void restartQueries([...chatQueryKeys.threads, peerId]);
}

export function cacheReadMarker(userId: string, { readerId, senderId, sequence, readAt }: ReadMarker): void {
  const isNewlyRead = (item: ChatMessage) => item.senderId === senderId && item.sequence <= sequence && !item.readAt;
  updateMessages(readerId === userId ? senderId : readerId, (items) =>
    items.map((item) => (isNewlyRead(item) ? { ...item, readAt } : item)),
  );
}

/** Bounds the cache: of the threads that are not open, it keeps the first page of the most recent ones. */
export function pruneChatCache(): void {
  for (const queryKey of [chatQueryKeys.threads, chatQueryKeys.messages]) {
    const queries = queryClient.getQueryCache().findAll({ queryKey, type: "inactive" });
    queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
    for (const query of queries.slice(MAX_CACHED_THREADS)) queryClient.getQueryCache().remove(query);
  }
  queryClient.setQueriesData<MessagePages>({ queryKey: chatQueryKeys.messages, type: "inactive" }, (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}
