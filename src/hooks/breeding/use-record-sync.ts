import { useEffect, useEffectEvent } from "react";

import { ApiError } from "@/api/api-error";
import { queryKeyRoots } from "@/api/query-keys";
import { sendRecordMutation } from "@/api/send-record-mutation";
import { useAccount } from "@/hooks/accounts/use-account";
import { useQueueEntries } from "@/hooks/breeding/use-record-queue";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useResolvePhoto } from "@/hooks/media/use-photo-upload";
import { useApi } from "@/hooks/use-api";
import { getRecordQueue } from "@/state/breeding/record-queue";
import { replayQueue } from "@/state/breeding/record-sync";
import { useConnectionStore } from "@/state/connection-store";
import { invalidateQueryKeys } from "@/state/query-cache";
import { findNextEntry } from "@/utils/breeding/mutation-queue";
import type { RecordMutation } from "@/utils/breeding/record-types";
import { retryWithBackoff } from "@/utils/retry-with-backoff";

/** The mutations that can change what a listing or an inbreeding check shows. */
const ANIMAL_EDIT_TYPES: RecordMutation["type"][] = ["animal.update", "animal.delete", "egg.update"];

function invalidateAffectedQueries(mutations: RecordMutation[]): void {
  const { account, breeders, chat, inbreeding, listings } = queryKeyRoots;
  void invalidateQueryKeys(account);
  if (mutations.some((mutation) => ANIMAL_EDIT_TYPES.includes(mutation.type))) {
    void invalidateQueryKeys(listings, breeders, chat, inbreeding);
  }
}

function useReplayQueue(): () => Promise<void> {
  const api = useApi();
  const account = useAccount();
  const resolvePhoto = useResolvePhoto();

  return () =>
    replayQueue(account.id, {
      sendMutation: (mutation) => sendRecordMutation(api, mutation, resolvePhoto),
      onAnswered: invalidateAffectedQueries,
    });
}

/** Pulls changes, and replays the queue whenever it has an entry to send. A reconnect restarts the backoff. */
export function useRecordSync(): void {
  useRecordsQuery();
  const replayEntries = useEffectEvent(useReplayQueue());
  const nextEntry = findNextEntry(useQueueEntries());
  const isOnline = useConnectionStore((state) => state.isOnline);

  useEffect(() => nextEntry && retryWithBackoff(() => replayEntries()), [nextEntry, isOnline]);
}

/**
 * Returns the function to await before a request that needs the server to have the edits of `recordIds`. It rejects
 * with an ApiError if the queue cannot be sent, or if one of those edits was rejected.
 */
export function useWaitForRecordSync(): (...recordIds: string[]) => Promise<void> {
  const account = useAccount();
  const replayEntries = useReplayQueue();

  return async (...recordIds) => {
    await replayEntries();
    const { entries } = getRecordQueue(account.id).getState();
    if (entries.some(({ status, mutation }) => status !== "sent" && recordIds.includes(mutation.recordId))) {
      throw new ApiError(409, { code: "record_not_synced", message: `recordIds=${recordIds} have unsent edits` });
    }
  };
}
