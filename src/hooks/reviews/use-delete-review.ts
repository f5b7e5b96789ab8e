import { useMutation } from "@tanstack/react-query";

import type { Magazine } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { invalidateRatings } from "@/hooks/reviews/use-reviews";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showErrorToast, showToast } from "@/state/toast";

interface ReviewDeletion {
  confirmAndDelete: () => void;
  isDeleting: boolean;
}

/** Deletes the user's own review of a breeder. */
export function useDeleteReview({ slug, name }: Magazine, onDeleted?: () => void): ReviewDeletion {
  const api = useApi();
  const { confirmAction } = useServices();
  const mutation = useMutation({
    mutationFn: () => unwrapResponse(api.DELETE("/breeders/{slug}/review", { params: { path: { slug } } })),
    onSuccess: () => {
      invalidateRatings();
      showToast({ text: t("reviews.delete.done") });
    },
    onError: showErrorToast,
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("reviews.delete.title"),
      message: t("reviews.delete.message", { name }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(undefined, { onSuccess: onDeleted });
  }

  return { confirmAndDelete: () => void confirmAndDelete(), isDeleting: mutation.isPending };
}
