import { StyleSheet, View } from "react-native";

import { hasErrorCode, isNotFoundError } from "@/api/api-error";
import { ListingReferenceCard } from "@/components/chat/listing-reference-card";
import { MessageList } from "@/components/chat/message-list";
import { ThreadHeader } from "@/components/chat/thread-header";
import { ThreadSkeleton } from "@/components/chat/thread-skeleton";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { QueryError } from "@/components/ui/query-error";
import { BackButton, ScreenFrame } from "@/components/ui/screen";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useChatThread } from "@/hooks/chat/use-chat-thread";
import { t } from "@/i18n";

export function ThreadScreen({ peerId, listingId }: { peerId: string; listingId?: string }) {
  const chat = useChatThread(peerId, listingId);
  const { thread, error } = chat;

  if (isNotFoundError(error) || hasErrorCode(error, "invalid_input"))
    return <NotFoundScreen title={t("chat.notFound.title")} message={t("chat.notFound.message")} />;

  if (!thread || !chat.messagesQuery.data) {
    return (
      <ScreenFrame header={thread ? <ThreadHeader thread={thread} /> : <BackButton />}>
        {error ? <QueryError error={error} onRetry={chat.reloadThread} /> : <ThreadSkeleton />}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame header={<ThreadHeader thread={thread} />} offlineText={t("chat.offline")}>
      {thread.listing && (
        <View style={styles.listing}>
          <ListingReferenceCard reference={thread.listing} />
        </View>
      )}
      <MessageList chat={chat} thread={thread} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listing: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
});
