import { useStore } from "zustand";

import { useAccount } from "@/hooks/accounts/use-account";
import { getRecordQueue } from "@/state/breeding/record-queue";
import type { QueueEntry } from "@/utils/breeding/mutation-queue";

export function useQueueEntries(): QueueEntry[] {
  return useStore(getRecordQueue(useAccount().id), (state) => state.entries);
}

/** Returns the pending and the rejected entries: the edits that only this device has. */
export function useUnsyncedEntries(): QueueEntry[] {
  return useQueueEntries().filter((entry) => entry.status !== "sent");
}

export function useUnsyncedEditCount(): number {
  return useUnsyncedEntries().length;
}

export function useRecordSyncStatus(recordId: string): "synced" | "pending" | "rejected" {
  return useStore(getRecordQueue(useAccount().id), ({ entries }) => {
    const statuses = entries.filter((entry) => entry.mutation.recordId === recordId).map((entry) => entry.status);
    if (statuses.includes("rejected")) return "rejected";
    return statuses.includes("pending") ? "pending" : "synced";
  });
}
