import { randomUUID } from "expo-crypto";

import { defineUserStore } from "@/state/user-store";
import type { OutboxEntry } from "@/utils/chat/outbox-entry";

/** The entries are in the order in which they were written. */
export const getOutboxStore = defineUserStore<{ entries: OutboxEntry[] }>("chat-outbox", { entries: [] });

function setEntries(userId: string, updateEntries: (entries: OutboxEntry[]) => OutboxEntry[]): void {
  getOutboxStore(userId).setState(({ entries }) => ({ entries: updateEntries(entries) }));
}

function replaceStatus(userId: string, previousStatus: OutboxEntry["status"], status: OutboxEntry["status"]): void {
  setEntries(userId, (entries) =>
    entries.map((entry) => (entry.status === previousStatus ? { ...entry, status } : entry)),
  );
}

export function enqueueMessage(
  userId: string,
  content: Pick<OutboxEntry, "recipient" | "text" | "photo" | "listingId">,
): void {
  // A new message must not overtake the failed ones before it.
  retryFailedMessages(userId);
  const entry: OutboxEntry = { ...content, id: randomUUID(), createdAt: new Date().toISOString(), status: "sending" };
  setEntries(userId, (entries) => [...entries, entry]);
}

export function retryFailedMessages(userId: string): void {
  replaceStatus(userId, "failed", "sending");
}

export function failSendingMessages(userId: string): void {
  replaceStatus(userId, "sending", "failed");
}

export function updateOutboxEntry(userId: string, messageId: string, changes: Partial<OutboxEntry>): void {
  setEntries(userId, (entries) => entries.map((entry) => (entry.id === messageId ? { ...entry, ...changes } : entry)));
}

export function removeOutboxEntry(userId: string, messageId: string): void {
  setEntries(userId, (entries) => entries.filter((entry) => entry.id !== messageId));
}
