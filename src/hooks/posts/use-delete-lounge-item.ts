import { useMutation, useQueryClient } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/unwrap-response";
import { INBOX_QUERY_KEY } from "@/hooks/notifications/use-inbox";
import { postKeys, removeCachedItem } from "@/hooks/posts/post-cache";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showErrorToast, showToast } from "@/state/toast";
import type { LoungeItem } from "@/utils/posts/lounge-item";

/** Returns the function that deletes a post or comment after a confirmation. */
export function useDeleteLoungeItem(onPostDeleted?: () => void): (item: LoungeItem) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { confirmAction } = useServices();

  async function deletePost({ id }: LoungeItem): Promise<void> {
    await unwrapResponse(api.DELETE("/posts/{id}", { params: { path: { id } } }));
    removeCachedItem(queryClient, postKeys.lounge, id);
    // The server also deletes the notifications of its comments.
    void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
  }

  async function deleteComment({ id, postId }: LoungeItem): Promise<void> {
    await unwrapResponse(api.DELETE("/comments/{id}", { params: { path: { id } } }));
    removeCachedItem(queryClient, postKeys.getCommentsKey(postId), id);
    void queryClient.invalidateQueries({ queryKey: postKeys.getPostKey(postId) });
  }

  const { mutate } = useMutation({
    mutationFn: (item: LoungeItem) => (item.kind === "post" ? deletePost(item) : deleteComment(item)),
    onSuccess: (_result, { kind }) => showToast({ text: t(`posts.${kind}.deleted`) }),
    onError: showErrorToast,
  });

  return async (item) => {
    const isConfirmed = await confirmAction({
      title: t(`posts.${item.kind}.deleteTitle`),
      message: t(`posts.${item.kind}.deleteMessage`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    // A callback of `mutate` is dropped on unmount, so `onPostDeleted` does not close another screen.
    if (isConfirmed) mutate(item, { onSuccess: item.kind === "post" ? onPostDeleted : undefined });
  };
}
