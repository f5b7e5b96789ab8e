import type { ChatSummary, Photo, UserSummary } from "@/api/schema";
import { t } from "@/i18n";
import type { OutboxEntry } from "@/utils/chat/outbox-entry";

export interface ChatRowContent {
  peerId: string;
  peer: UserSummary | null;
  listingPhoto?: Photo | null;
  preview: string;
  time: string;
  unreadCount: number;
  isUnsent: boolean;
}

function formatPreview({ peerId, peer, lastMessage }: ChatSummary): string {
  if (!lastMessage) return t(peer ? "chat.noMessages" : "chat.errors.recipient_not_found");
  const text = lastMessage.text ?? t("chat.photo");
  return lastMessage.senderId === peerId ? text : t("chat.ownPreview", { text });
}

function convertOutboxEntry({ recipient, text, createdAt, status }: OutboxEntry): ChatRowContent {
  const isUnsent = status !== "sending";
  const preview = t(isUnsent ? "chat.unsentPreview" : "chat.ownPreview", { text: text || t("chat.photo") });
  return { peerId: recipient.id, peer: recipient, preview, time: createdAt, unreadCount: 0, isUnsent };
}

/** Returns the row of `chat`. It previews a message in the outbox if that is newer than the last stored one. */
export function buildChatRow(chat: ChatSummary, outboxEntries: readonly OutboxEntry[]): ChatRowContent {
  const { peerId, peer, listingPhoto, lastMessageAt, unreadCount } = chat;
  const entry = outboxEntries.findLast(({ recipient }) => recipient.id === peerId);
  if (entry && new Date(entry.createdAt) > new Date(lastMessageAt))
    return { ...convertOutboxEntry(entry), peer, listingPhoto, unreadCount };
  return {
    peerId,
    peer,
    listingPhoto,
    preview: formatPreview(chat),
    time: lastMessageAt,
    unreadCount,
    isUnsent: false,
  };
}

/** Returns a row for each recipient in the outbox who is not among `chats`. */
export function buildUnsentChatRows(
  chats: readonly ChatSummary[],
  outboxEntries: readonly OutboxEntry[],
): ChatRowContent[] {
  const lastEntriesByPeerId = new Map(outboxEntries.map((entry) => [entry.recipient.id, entry]));
  for (const { peerId } of chats) lastEntriesByPeerId.delete(peerId);
  return [...lastEntriesByPeerId.values()].map(convertOutboxEntry);
}
