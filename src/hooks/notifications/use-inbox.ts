import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { InboxEntry } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";
import { showErrorToast } from "@/state/toast";

export const INBOX_QUERY_KEY = [...queryKeyRoots.notifications, "inbox"];

export function useInboxEntries(): PagedQuery<InboxEntry> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...INBOX_QUERY_KEY, "entries"],
    fetchPage: (cursor) => unwrapResponse(api.GET("/notifications", { params: { query: { cursor } } })),
  });
}

export function useHasUnreadEntries(): boolean {
  const api = useApi();
  const statusQuery = useQuery({
    queryKey: [...INBOX_QUERY_KEY, "status"],
    queryFn: () => unwrapResponse(api.GET("/notifications/status")),
  });
  return statusQuery.data?.hasUnread ?? false;
}

interface InboxActions {
  markEntryRead: (entryId: string) => void;
  markAllEntriesRead: () => void;
}

export function useInboxActions(): InboxActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
  const entryMutation = useMutation({
    mutationFn: (id: string) => unwrapResponse(api.POST("/notifications/{id}/read", { params: { path: { id } } })),
    onSuccess,
  });
  const inboxMutation = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/notifications/read")),
    onSuccess,
    onError: showErrorToast,
  });
  return { markEntryRead: entryMutation.mutate, markAllEntriesRead: inboxMutation.mutate };
}
