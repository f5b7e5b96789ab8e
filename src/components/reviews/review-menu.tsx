import type { Magazine, ReviewEntry } from "@/api/schema";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import type { SheetState } from "@/components/ui/sheet";
import { useMagazineViewer } from "@/hooks/breeders/use-magazine-viewer";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useDeleteReview } from "@/hooks/reviews/use-delete-review";
import { t } from "@/i18n";

interface ReviewMenuProps extends SheetState {
  magazine: Magazine;
  review: ReviewEntry;
}

export function ReviewMenu({ magazine, review: { id, author }, ...sheetState }: ReviewMenuProps) {
  const { reviewAction } = useMagazineViewer(magazine);
  const { confirmAndDelete } = useDeleteReview(magazine);
  const moderation = useModerationActions({ targetType: "review", targetId: id, ownerId: author?.id ?? "" });
  const authorActions: SheetAction[] = [
    { ...reviewAction, icon: "create-outline" },
    { label: t("reviews.delete.action"), icon: "trash-outline", isDestructive: true, onPress: confirmAndDelete },
  ];

  return (
    <>
      <ActionSheet
        {...sheetState}
        title={t("reviews.menu", { name: author?.name ?? t("common.formerMember") })}
        actions={id === magazine.ownReview?.id ? authorActions : moderation.actions}
      />
      <ReportSheet {...moderation.reportSheet} />
    </>
  );
}
