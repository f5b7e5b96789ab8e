import { useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useEffect } from "react";
import { z } from "zod";

import { unwrapResponse } from "@/api/unwrap-response";
import type { PhotoDraft } from "@/api/upload-photo";
import { MAX_DESCRIPTION_LENGTH } from "@/constants/input-limits";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useResolvePhoto } from "@/hooks/media/use-photo-upload";
import { useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { postKeys, prependCachedItem } from "@/hooks/posts/post-cache";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { createTextSchema } from "@/utils/text-schema";

export const MAX_POST_PHOTO_COUNT = 6;

const postSchema = z
  .object({
    id: z.string(),
    body: createTextSchema(MAX_DESCRIPTION_LENGTH),
    photos: z.array(z.custom<PhotoDraft>()),
  })
  .refine(({ body, photos }) => body !== "" || photos.length > 0, {
    path: ["body"],
    error: t("posts.compose.contentRequired"),
  });

export function usePostForm(): EditorForm<z.input<typeof postSchema>> {
  const api = useApi();
  const queryClient = useQueryClient();
  const resolvePhoto = useResolvePhoto();
  const requestPushPermission = useRequestPushPermission();
  const editor = useEditorForm({
    draftName: "post/new",
    schema: postSchema,
    defaultValues: { id: "", body: "", photos: [] },
    saveValues: async ({ id, body, photos }) => {
      const photoUrls = (await Promise.all(photos.map(resolvePhoto))).map((photo) => photo.url);
      return unwrapResponse(api.POST("/posts", { body: { id, body, photoUrls } }));
    },
    onSaved: (post) => {
      prependCachedItem(queryClient, postKeys.lounge, post);
      showToast({ text: t("posts.compose.posted") });
      void requestPushPermission();
    },
    navigateAfterSave: () => router.dismissTo("/lounge"),
  });

  const { subscribe, setValue, getFieldState, trigger } = editor.form;
  useEffect(() => {
    function handleContentChange(): void {
      // Each version of the draft has its own id: a retry is stored once, and an edit is never taken for a retry.
      setValue("id", randomUUID());
      // A photo also resolves the error under the text.
      if (getFieldState("body").invalid) void trigger("body");
    }
    return subscribe({ name: ["body", "photos"], formState: { values: true }, callback: handleContentChange });
  }, [getFieldState, setValue, subscribe, trigger]);

  return editor;
}
