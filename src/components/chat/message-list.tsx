import { useState } from "react";
import { View } from "react-native";
import { disableMaintenanceNotice, GiftedChat, type InputToolbarProps, type SendProps } from "react-native-gifted-chat";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ChatThread } from "@/api/schema";
import { DaySeparator } from "@/components/chat/day-separator";
import { MessageMenu } from "@/components/chat/message-menu";
import { MessageRow } from "@/components/chat/message-row";
import { ThreadFooter } from "@/components/chat/thread-footer";
import { ThreadStart } from "@/components/chat/thread-start";
import { PhotoViewer } from "@/components/media/photo-viewer";
import { Icon } from "@/components/ui/icon";
import { MIN_TOUCH_SIZE, radiusScale, RAISED_SHADOW, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useAccount } from "@/hooks/accounts/use-account";
import type { ChatThreadState } from "@/hooks/chat/use-chat-thread";
import { useMessageGestures } from "@/hooks/chat/use-message-gestures";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { ThreadMessage } from "@/utils/chat/thread-messages";

disableMaintenanceNotice();

/** Sending through GiftedChat's `onSend` also scrolls to the new message. */
type ToolbarProps = InputToolbarProps<ThreadMessage> & Pick<SendProps<ThreadMessage>, "onSend">;

export function MessageList({ chat, thread }: { chat: ChatThreadState; thread: ChatThread }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const [topOffset, setTopOffset] = useState(0);
  const { pressMessage, openMenu, menu, viewer } = useMessageGestures(chat);
  const { messages, messagesQuery } = chat;

  return (
    <View style={styles.container} onLayout={(event) => setTopOffset(event.nativeEvent.layout.y)}>
      <GiftedChat<ThreadMessage>
        messages={messages}
        user={{ _id: account.id }}
        onSend={chat.sendMessages}
        renderMessage={({ currentMessage, position }) => (
          <MessageRow
            message={currentMessage}
            nextMessage={messages[messages.indexOf(currentMessage) - 1]}
            isOwn={position === "right"}
            thread={thread}
            onPress={pressMessage}
            onLongPress={openMenu}
          />
        )}
        renderDay={({ createdAt }) => <DaySeparator date={new Date(createdAt)} />}
        renderInputToolbar={({ onSend }: ToolbarProps) => (
          <ThreadFooter peer={thread.peer} onSend={(contents) => onSend?.(contents, false)} />
        )}
        scrollToBottomComponent={() => (
          <View accessible role="img" aria-label={t("chat.scrollToLatest")}>
            <Icon name="chevron-down" />
          </View>
        )}
        listProps={{
          // The list is inverted, so its footer is at the top.
          ListFooterComponent: <ThreadStart peer={thread.peer} query={messagesQuery} isEmpty={messages.length === 0} />,
          onEndReached: chat.loadEarlierMessages,
          onEndReachedThreshold: 1,
          initialNumToRender: 20,
          // In screen heights. GiftedChat renders every mounted row again for each new message.
          windowSize: 7,
          contentContainerStyle: styles.content,
        }}
        isAlignedTop="auto"
        isDayAnimationEnabled={false}
        isScrollToBottomEnabled
        scrollToBottomStyle={styles.scrollButtonPosition}
        scrollToBottomContentStyle={styles.scrollButton}
        disableKeyboardProvider
        // The keyboard covers the bottom inset, which the composer pads.
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: topOffset - insets.bottom }}
      />
      {menu && <MessageMenu {...menu} onDiscard={chat.discardMessage} />}
      {viewer && <PhotoViewer {...viewer} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN },
  scrollButtonPosition: { right: SCREEN_MARGIN, bottom: spacingScale.md },
  scrollButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radiusScale.full,
    backgroundColor: colors.card,
    boxShadow: RAISED_SHADOW,
  },
}));
