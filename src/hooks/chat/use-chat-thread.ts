import { useEffect } from "react";

import type { ChatMessage, ChatThread } from "@/api/schema";
import { useAccount } from "@/hooks/accounts/use-account";
import { useMessagesQuery, useThreadQuery } from "@/hooks/chat/use-chat-queries";
import { useOutboxEntries } from "@/hooks/chat/use-outbox-entries";
import { useReadMarker } from "@/hooks/chat/use-read-marker";
import { useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { useApi } from "@/hooks/use-api";
import { probeServer } from "@/hooks/use-connection-recovery";
import type { PagedQuery } from "@/hooks/use-paged-query";
import { useServices } from "@/hooks/use-services";
import { pruneChatCache } from "@/state/chat/chat-cache";
import { enqueueMessage, removeOutboxEntry, retryFailedMessages } from "@/state/chat/chat-outbox";
import { buildThreadMessages, type MessageContent, type ThreadMessage } from "@/utils/chat/thread-messages";

export interface ChatThreadState {
  thread: ChatThread | undefined;
  error: Error | null;
  messagesQuery: PagedQuery<ChatMessage>;
  /** The history and the outbox, newest first. */
  messages: ThreadMessage[];
  reloadThread: () => void;
  loadEarlierMessages: () => void;
  sendMessages: (contents: MessageContent[]) => void;
  retryMessages: () => void;
  discardMessage: (messageId: string) => void;
}

async function fetchEarlierPage(query: PagedQuery<ChatMessage>): Promise<void> {
  if (!query.hasNextPage || query.isFetchNextPageError) return;
  // A page fetch would cancel a running refetch, which brings the messages that were missed.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

/** `listingId` is the listing that the user came from. The next message refers to it, unless the chat already does. */
export function useChatThread(peerId: string, listingId: string | undefined): ChatThreadState {
  const api = useApi();
  const userId = useAccount().id;
  const { playHaptic } = useServices();
  const requestPushPermission = useRequestPushPermission();
  const threadQuery = useThreadQuery(peerId, listingId);
  const messagesQuery = useMessagesQuery(peerId);
  const history = messagesQuery.data ?? [];
  const outboxEntries = useOutboxEntries().filter((entry) => entry.recipient.id === peerId);
  const messages = buildThreadMessages(userId, history, outboxEntries);

  useReadMarker(peerId, history);
  useEffect(() => pruneChatCache, []);

  function sendMessages(contents: MessageContent[]): void {
    const { peer: recipient, listing } = threadQuery.data ?? {};
    if (!recipient) return;
    const latestListingId = messages.find((message) => message.listingId && message.status !== "refused")?.listingId;
    const isNewListing = listing?.summary && listing.id === listingId && listing.id !== latestListingId;
    contents.forEach(({ text, photo }, index) =>
      enqueueMessage(userId, { recipient, text, photo, listingId: isNewListing && index === 0 ? listing.id : null }),
    );
    playHaptic("selection");
    void requestPushPermission();
  }

  return {
    thread: threadQuery.data,
    error: threadQuery.error ?? messagesQuery.error,
    messagesQuery,
    messages,
    reloadThread: () => void Promise.all([threadQuery.refetch(), messagesQuery.refetch()]),
    loadEarlierMessages: () => void fetchEarlierPage(messagesQuery),
    sendMessages,
    retryMessages() {
      retryFailedMessages(userId);
      void probeServer(api);
    },
    discardMessage: (messageId) => removeOutboxEntry(userId, messageId),
  };
}
