import type { ChatMessage, InboxEntry, UserSummary } from "@/api/schema";
import type { OutboxEntry } from "@/utils/chat/outbox-entry";

export const peer: UserSummary = { id: "user-2", name: "Ember Scale", avatar: null, breederSlug: "ember-scale" };

/** By default an unread message from the default account to `peer`. */
export function buildChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: "message-1",
    conversationId: "conversation-1",
    sequence: 1,
    senderId: "user-1",
    recipientId: peer.id,
    text: "Hello",
    photo: null,
    listing: null,
    sentAt: "2026-06-15T16:30:00Z",
    readAt: null,
    ...overrides,
  };
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    id: "unsent-1",
    recipient: peer,
    text: "Saturday?",
    photo: null,
    listingId: null,
    createdAt: "2026-06-15T17:00:00Z",
    status: "failed",
    ...overrides,
  };
}

export function buildInboxEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: "entry-1",
    kind: "chat",
    actor: peer,
    subjectId: "subject-1",
    parentId: "parent-1",
    text: "Hello",
    photo: null,
    eggReminder: null,
    isRead: false,
    createdAt: "2026-06-15T16:30:00Z",
    ...overrides,
  };
}
