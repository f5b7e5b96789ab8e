import { useMutation, useMutationState, useQueryClient, type MutationState } from "@tanstack/react-query";

import type { LikeState, LoungePost } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { updateCachedPost } from "@/hooks/posts/post-cache";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { showErrorToast } from "@/state/toast";

const MUTATION_NAME = "postLike";

interface LikeChange {
  postId: string;
  isLiked: boolean;
}

/** Shows the last pending tap on top of the confirmed `post`, so a failed request rolls back by ending. */
export function usePostLike(post: LoungePost): LikeState & { toggleLike: () => void } {
  const api = useApi();
  const queryClient = useQueryClient();
  const { playHaptic } = useServices();
  const { mutate } = useMutation({
    mutationKey: [MUTATION_NAME],
    // One scope sends quick taps in order.
    scope: { id: MUTATION_NAME },
    mutationFn: ({ postId, isLiked }: LikeChange) => {
      const options = { params: { path: { id: postId } } };
      return unwrapResponse(isLiked ? api.PUT("/posts/{id}/like", options) : api.DELETE("/posts/{id}/like", options));
    },
    onSuccess: (likeState, { postId }) => updateCachedPost(queryClient, postId, likeState),
    onError: showErrorToast,
  });
  const pendingStates = useMutationState<MutationState<LikeState, Error, LikeChange>>({
    filters: { mutationKey: [MUTATION_NAME], status: "pending" },
  });
  const pendingChange = pendingStates.findLast(({ variables }) => variables?.postId === post.id)?.variables;
  const isLiked = pendingChange?.isLiked ?? post.isLiked;

  function toggleLike(): void {
    playHaptic("selection");
    mutate({ postId: post.id, isLiked: !isLiked });
  }

  return { isLiked, likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked), toggleLike };
}
