import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { getErrorText } from "@/api/error-text";
import type { PostCommentCreate } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAccount } from "@/hooks/accounts/use-account";
import type { FormSubmission } from "@/hooks/forms/use-submit-form";
import { postKeys, prependCachedItem } from "@/hooks/posts/post-cache";
import { useApi } from "@/hooks/use-api";
import { createDraftStorage } from "@/state/form-drafts";

const EMPTY_DRAFT: PostCommentCreate = { id: "", body: "" };

interface CommentForm extends FormSubmission {
  body: string;
  changeBody: (body: string) => void;
}

export function useCommentForm(postId: string, onSent: (commentId: string) => void): CommentForm {
  const api = useApi();
  const queryClient = useQueryClient();
  const draftStorage = createDraftStorage<PostCommentCreate>(useAccount().id, `comment/${postId}`);
  const [draft, setDraft] = useState(() => ({ ...EMPTY_DRAFT, ...draftStorage.readDraft() }));

  function changeBody(body: string): void {
    // A retry keeps the id and is stored once. Edited text is a new comment.
    const changedDraft = { id: randomUUID(), body };
    setDraft(changedDraft);
    if (body === "") draftStorage.deleteDraft();
    else draftStorage.writeDraft(changedDraft);
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: PostCommentCreate) =>
      unwrapResponse(api.POST("/posts/{id}/comments", { params: { path: { id: postId } }, body })),
    onSuccess: (comment) => {
      // Text that was typed during the request stays.
      if (draftStorage.readDraft()?.id === comment.id) changeBody("");
      prependCachedItem(queryClient, postKeys.getCommentsKey(postId), comment);
      void queryClient.invalidateQueries({ queryKey: postKeys.getPostKey(postId) });
      onSent(comment.id);
    },
  });

  return {
    body: draft.body,
    changeBody,
    submitForm: () => mutate(draft),
    isSaving: isPending,
    errorText: error && getErrorText(error),
  };
}
