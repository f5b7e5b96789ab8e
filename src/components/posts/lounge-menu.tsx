import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet } from "@/components/ui/action-sheet";
import type { SheetState } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/accounts/use-account";
import { useBlockAction } from "@/hooks/blocks/use-block-action";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useDeleteLoungeItem } from "@/hooks/posts/use-delete-lounge-item";
import { t } from "@/i18n";
import type { LoungeItem } from "@/utils/posts/lounge-item";

interface LoungeMenuProps extends SheetState {
  item: LoungeItem;
  onPostDeleted?: () => void;
}

export function LoungeMenu({ item, onPostDeleted, isOpen, onClose }: LoungeMenuProps) {
  const isOwn = useAccount().id === item.author.id;
  const moderation = useModerationActions({ targetType: item.kind, targetId: item.id, ownerId: item.author.id });
  const blockAction = useBlockAction(item.author);
  const deleteItem = useDeleteLoungeItem(onPostDeleted);
  return (
    <>
      <ActionSheet
        title={t(`posts.${item.kind}.title`)}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          ...moderation.actions,
          !isOwn && blockAction,
          isOwn && {
            label: t(`posts.${item.kind}.delete`),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => void deleteItem(item),
          },
        ]}
      />
      <ReportSheet {...moderation.reportSheet} />
    </>
  );
}
