import { setStringAsync } from "expo-clipboard";

import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet } from "@/components/ui/action-sheet";
import type { SheetState } from "@/components/ui/sheet";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { formatIsoDate } from "@/utils/calendar-date";
import { formatMessageTime } from "@/utils/chat/chat-text";
import type { ThreadMessage } from "@/utils/chat/thread-messages";
import { formatRelativeDay } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";

interface MessageMenuProps extends SheetState {
  message: ThreadMessage;
  onDiscard: (messageId: string) => void;
  onViewPhoto: () => void;
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast({ text: t("chat.actions.copied") });
}

export function MessageMenu({ message, onDiscard, onViewPhoto, ...sheetState }: MessageMenuProps) {
  const day = formatRelativeDay(formatIsoDate(message.createdAt), useCurrentDate());
  const { actions, reportSheet } = useModerationActions({
    targetType: "message",
    targetId: message._id,
    ownerId: message.user._id,
  });
  const isUnsent = message.status === "failed" || message.status === "refused";

  return (
    <>
      <ActionSheet
        {...sheetState}
        title={joinWithDots(day, formatMessageTime(message.createdAt))}
        actions={[
          message.photo !== null && {
            label: t("chat.actions.viewPhoto"),
            icon: "expand-outline",
            onPress: onViewPhoto,
          },
          message.text !== "" && {
            label: t("chat.actions.copy"),
            icon: "copy-outline",
            onPress: () => void copyText(message.text),
          },
          isUnsent && {
            label: t("chat.actions.deleteUnsent"),
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => onDiscard(message._id),
          },
          ...actions,
        ]}
      />
      <ReportSheet {...reportSheet} />
    </>
  );
}
