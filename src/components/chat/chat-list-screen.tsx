import { router } from "expo-router";

import { ChatRow } from "@/components/chat/chat-row";
import { EmptyMessage } from "@/components/ui/empty-message";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { VStack } from "@/components/ui/stack";
import { useChatSummaries } from "@/hooks/chat/use-chat-queries";
import { useOutboxEntries } from "@/hooks/chat/use-outbox-entries";
import { t } from "@/i18n";
import { buildChatRow, buildUnsentChatRows } from "@/utils/chat/chat-rows";

export function ChatListScreen() {
  const chatsQuery = useChatSummaries();
  const outboxEntries = useOutboxEntries();
  const unsentRows = buildUnsentChatRows(chatsQuery.data ?? [], outboxEntries);
  const hasUnsentRows = unsentRows.length > 0;

  return (
    <StackScreen title={t("chat.title")}>
      <PagedList
        query={chatsQuery}
        layout="cards"
        renderItem={(chat) => <ChatRow row={buildChatRow(chat, outboxEntries)} />}
        header={
          hasUnsentRows && (
            <VStack gap="md">
              {unsentRows.map((row) => (
                <ChatRow key={row.peerId} row={row} />
              ))}
            </VStack>
          )
        }
        empty={
          !hasUnsentRows && (
            <EmptyMessage
              icon="chatbubbles-outline"
              title={t("chat.empty.title")}
              message={t("chat.empty.message")}
              action={{ label: t("chat.empty.action"), onPress: () => router.dismissTo("/") }}
            />
          )
        }
      />
    </StackScreen>
  );
}
