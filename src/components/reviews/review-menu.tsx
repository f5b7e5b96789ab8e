import type { Magazine } from "@/api/schema";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { useMagazineViewer } from "@/hooks/breeders/use-magazine-viewer";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useDeleteReview } from "@/hooks/reviews/use-delete-review";
import type { ReviewSelection } from "@/hooks/reviews/use-review-selection";
import { t } from "@/i18n";

interface ReviewMenuProps {
  magazine: Magazine;
  selection: ReviewSelection;
}

export function ReviewMenu({ magazine, selection: { review, menu } }: ReviewMenuProps) {
  const { reviewAction } = useMagazineViewer(magazine);
  const { confirmAndDelete } = useDeleteReview(magazine);
  const reviewId = review?.id ?? "";
  const moderation = useModerationActions({
    targetType: "review",
    targetId: reviewId,
    ownerId: review?.author?.id ?? "",
  });
  const authorActions: SheetAction[] = [
    { ...reviewAction, icon: "create-outline" },
    { label: t("reviews.delete.action"), icon: "trash-outline", isDestructive: true, onPress: confirmAndDelete },
  ];

  return (
    <>
      <ActionSheet
        {...menu}
        title={t("reviews.menu", { name: review?.author?.name ?? t("reviews.formerMember") })}
        actions={reviewId === magazine.ownReview?.id ? authorActions : moderation.actions}
      />
      <ReportSheet {...moderation.reportSheet} />
    </>
  );
}
