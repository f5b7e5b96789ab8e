import type { Magazine } from "@/api/schema";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet } from "@/components/ui/action-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useBlockAction } from "@/hooks/blocks/use-block-action";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

export function MagazineMenu({ magazine: { id, name }, onShare }: { magazine: Magazine; onShare: () => void }) {
  const menu = useDisclosure();
  const blockAction = useBlockAction({ id, name });
  const { actions, reportSheet } = useModerationActions({ targetType: "user", targetId: id, ownerId: id });
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={menu.onOpen} />
      <ActionSheet
        {...menu}
        title={name}
        actions={[
          { label: t("breeders.share.action"), icon: "share-outline", onPress: onShare },
          ...actions,
          blockAction,
        ]}
      />
      <ReportSheet {...reportSheet} />
    </>
  );
}
