import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { StyleSheet, View } from "react-native";

import { translateErrorCode } from "@/api/error-text";
import type { ChatThread } from "@/api/schema";
import { ListingReferenceCard } from "@/components/chat/listing-reference-card";
import { MessageBubble } from "@/components/chat/message-bubble";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { HStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatMessageTime, getPeerName } from "@/utils/chat/chat-text";
import type { ThreadMessage } from "@/utils/chat/thread-messages";
import { joinWithCommas } from "@/utils/join-text";

/** A message shows its time if none follows within this many minutes. */
const PAUSE_MINUTES = 20;

interface MessageRowProps {
  message: ThreadMessage;
  nextMessage: ThreadMessage | undefined;
  isOwn: boolean;
  thread: ChatThread;
  onPress: (message: ThreadMessage) => void;
  onLongPress: (message: ThreadMessage) => void;
}

function getStatusText({ status, refusalCode, receipt }: ThreadMessage): string | undefined {
  if (status === "refused") return t("chat.status.refused", { reason: translateErrorCode(refusalCode ?? "") });
  if (status !== "delivered") return t(`chat.status.${status}`);
  return receipt && t(`chat.status.${receipt.kind}`, { time: formatMessageTime(receipt.time) });
}

export function MessageRow({ message, nextMessage, isOwn, thread, onPress, onLongPress }: MessageRowProps) {
  const isBeforePause = !nextMessage || differenceInMinutes(nextMessage.createdAt, message.createdAt) >= PAUSE_MINUTES;
  const isUnsent = message.status === "failed" || message.status === "refused";
  const caption = getStatusText(message) ?? (isBeforePause && formatMessageTime(message.createdAt));
  const isGrouped = !caption && nextMessage?.user._id === message.user._id;
  const senderName = isOwn ? t("chat.you") : getPeerName(thread.peer);

  return (
    <View style={[styles.row, isGrouped && styles.groupedRow]}>
      {/* The thread's current listing is pinned above the list. */}
      {message.listing && message.listing.id !== thread.listing?.id && (
        <ListingReferenceCard reference={message.listing} />
      )}
      <Touchable
        aria-label={joinWithCommas(senderName, message.photo && t("chat.photo"), message.text, caption)}
        accessibilityActions={[{ name: "longpress", label: t("chat.actions.options") }]}
        onAccessibilityAction={() => onLongPress(message)}
        onPress={() => onPress(message)}
        onLongPress={() => onLongPress(message)}
        style={[styles.message, isOwn ? styles.ownMessage : styles.peerMessage]}
      >
        <MessageBubble message={message} isOwn={isOwn} />
        {caption ? (
          <HStack gap="xs" style={styles.caption}>
            {isUnsent && <Icon name="alert-circle" size={14} color="destructive" />}
            <AppText
              variant="caption"
              color={isUnsent ? "destructive" : "mutedForeground"}
              align="right"
              style={styles.captionText}
            >
              {caption}
            </AppText>
          </HStack>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacingScale.sm, paddingBottom: spacingScale.md },
  groupedRow: { paddingBottom: spacingScale.xs },
  message: { maxWidth: "78%", gap: 3 },
  ownMessage: { alignSelf: "flex-end", alignItems: "flex-end" },
  peerMessage: { alignSelf: "flex-start", alignItems: "flex-start" },
  caption: { maxWidth: "100%", paddingHorizontal: 2 },
  captionText: { flexShrink: 1 },
});
