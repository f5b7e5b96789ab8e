import { router } from "expo-router";

import { IconButton } from "@/components/ui/icon-button";
import { useUnreadChatCount } from "@/hooks/chat/use-chat-queries";
import { useHasUnreadEntries } from "@/hooks/notifications/use-inbox";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";

/** The header buttons that open the notifications and the chats. */
export function InboxButtons() {
  const hasUnreadEntries = useHasUnreadEntries();
  const unreadChatCount = useUnreadChatCount();
  return (
    <>
      <IconButton
        icon="notifications-outline"
        label={joinWithCommas(t("notifications.title"), hasUnreadEntries && t("notifications.unread"))}
        hasDot={hasUnreadEntries}
        onPress={() => router.navigate("/notifications")}
      />
      <IconButton
        icon="chatbubble-outline"
        label={joinWithCommas(
          t("chat.title"),
          unreadChatCount > 0 && t("chat.unreadCount", { count: unreadChatCount }),
        )}
        hasDot={unreadChatCount > 0}
        onPress={() => router.navigate("/chats")}
      />
    </>
  );
}
