import type { ReactNode } from "react";

import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { FooterBar } from "@/components/ui/footer-bar";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

interface RecordDetailScreenProps {
  title: string;
  menuActions: SheetAction[];
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a pairing or a clutch. */
export function RecordDetailScreen({ title, menuActions, footer, children }: RecordDetailScreenProps) {
  const { refreshRecords } = useRecordsQuery();
  const menu = useDisclosure();
  return (
    <StackScreen
      title={title}
      actions={<IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={menu.onOpen} />}
    >
      <ScrollContent onRefresh={refreshRecords}>
        <PendingEditsNotice />
        {children}
      </ScrollContent>
      <FooterBar>{footer}</FooterBar>
      <ActionSheet {...menu} title={title} actions={menuActions} />
    </StackScreen>
  );
}
