import { randomUUID } from "expo-crypto";

import { defineUserStore } from "@/state/user-store";
import { appendEntry, type QueueEntry } from "@/utils/breeding/mutation-queue";
import type { RecordMutation } from "@/utils/breeding/record-types";

/** Every write to a breeding record, online or not, in the order in which the user made them. */
export const getRecordQueue = defineUserStore<{ entries: QueueEntry[] }>("record-queue", { entries: [] });

export function updateQueue(userId: string, getNextEntries: (entries: QueueEntry[]) => QueueEntry[]): void {
  getRecordQueue(userId).setState(({ entries }) => ({ entries: getNextEntries(entries) }));
}

export function enqueueMutation(userId: string, mutation: RecordMutation): void {
  const datedMutation = { ...mutation, updatedAt: new Date().toISOString() };
  updateQueue(userId, (entries) =>
    appendEntry(entries, { id: randomUUID(), status: "pending", mutation: datedMutation }),
  );
}
