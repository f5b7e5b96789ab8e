import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ChatMessage, ChatSummary, ChatThread } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { chatQueryKeys } from "@/state/chat/chat-cache";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";

const MESSAGE_PAGE_SIZE = 40;

export function useChatSummaries(): PagedQuery<ChatSummary> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...chatQueryKeys.overview, "list"],
    fetchPage: (cursor) => unwrapResponse(api.GET("/chats", { params: { query: { cursor } } })),
  });
}

/** Returns the number of chats that have unread messages. */
export function useUnreadChatCount(): number {
  const api = useApi();
  const countQuery = useQuery({
    queryKey: [...chatQueryKeys.overview, "unread"],
    queryFn: () => unwrapResponse(api.GET("/me/unread-chats")),
  });
  return countQuery.data?.chatCount ?? 0;
}

export function useThreadQuery(peerId: string, listingId: string | undefined): UseQueryResult<ChatThread> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...chatQueryKeys.threads, peerId, listingId],
    queryFn: () => unwrapResponse(api.GET("/chats/{peerId}", { params: { path: { peerId }, query: { listingId } } })),
    refetchOnMount: "always",
  });
}

export function useMessagesQuery(peerId: string): PagedQuery<ChatMessage> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...chatQueryKeys.messages, peerId],
    fetchPage(cursor) {
      const params = { path: { peerId }, query: { cursor, limit: MESSAGE_PAGE_SIZE } };
      return unwrapResponse(api.GET("/chats/{peerId}/messages", { params }));
    },
    // A socket event marks the cached history as fresh, even if earlier events were missed.
    refetchOnMount: "always",
  });
}
