import { z } from "zod";

import type { Magazine, ReviewWrite } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { invalidateRatings } from "@/hooks/reviews/use-reviews";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { navigateBack } from "@/utils/navigation";

const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1_000;

/** Counts code points like the server, where `length` counts an emoji twice. */
export function countReviewCharacters(text: string): number {
  return [...text.trim()].length;
}

const reviewSchema = z.object({
  stars: z.number().min(1, t("reviews.editor.starsRequired")),
  text: z
    .string()
    .trim()
    .refine(
      (text) => countReviewCharacters(text) >= MIN_REVIEW_LENGTH,
      t("reviews.editor.tooShort", { min: MIN_REVIEW_LENGTH }),
    )
    .refine(
      (text) => countReviewCharacters(text) <= MAX_REVIEW_LENGTH,
      t("common.validation.tooLong", { max: MAX_REVIEW_LENGTH }),
    ),
});

export function useReviewForm({ id, slug, ownReview }: Magazine): EditorForm<ReviewWrite> {
  const api = useApi();
  return useEditorForm({
    draftName: `review/${id}`,
    schema: reviewSchema,
    defaultValues: { stars: ownReview?.stars ?? 0, text: ownReview?.text ?? "" },
    saveValues: (body) => unwrapResponse(api.PUT("/breeders/{slug}/review", { params: { path: { slug } }, body })),
    onSaved: () => {
      invalidateRatings();
      showToast({ text: t("reviews.editor.saved") });
    },
    navigateAfterSave: navigateBack,
  });
}
