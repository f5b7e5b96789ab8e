import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { UserSummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { t } from "@/i18n";
import { invalidateQueryKeys } from "@/state/query-cache";
import { showErrorToast, showToast } from "@/state/toast";

export type BlockTarget = Pick<UserSummary, "id" | "name">;

interface BlockChange {
  user: BlockTarget;
  isBlocked: boolean;
}

export function useBlockedUsers(): PagedQuery<UserSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeyRoots.blocks, "list"],
    fetchPage: (cursor) => unwrapResponse(api.GET("/blocked-users", { params: { query: { cursor } } })),
  });
}

/** Returns whether the signed-in user has blocked the user `id`. */
export function useIsBlocked(id: string): boolean {
  const api = useApi();
  const account = useOptionalAccount();
  const statusQuery = useQuery({
    queryKey: [...queryKeyRoots.blocks, "status", id],
    queryFn: () => unwrapResponse(api.GET("/blocked-users/{id}", { params: { path: { id } } })),
    enabled: account !== null && account.id !== id,
  });
  return statusQuery.data?.isBlocked ?? false;
}

export function useBlockMutation(): UseMutationResult<undefined, unknown, BlockChange> {
  const api = useApi();
  return useMutation({
    mutationFn({ user, isBlocked }: BlockChange) {
      const options = { params: { path: { id: user.id } } };
      if (isBlocked) return unwrapResponse(api.PUT("/blocked-users/{id}", options));
      return unwrapResponse(api.DELETE("/blocked-users/{id}", options));
    },
    onSuccess(_result, { user, isBlocked }) {
      showToast({ text: t(isBlocked ? "blocks.blocked" : "blocks.unblocked", { name: user.name }) });
      return invalidateQueryKeys(queryKeyRoots.blocks, queryKeyRoots.posts, queryKeyRoots.notifications);
    },
    onError: showErrorToast,
  });
}
