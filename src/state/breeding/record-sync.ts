import { ApiError, isNotFoundError, isTransientError } from "@/api/api-error";
import type { RecordChanges } from "@/api/schema";
import { isSignedIn } from "@/state/auth-store";
import {
  getConfirmedRecordStore,
  mergeConfirmedRecords,
  replaceConfirmedRecords,
} from "@/state/breeding/confirmed-records";
import { getRecordQueue, updateQueue } from "@/state/breeding/record-queue";
import { findNextEntry, setDeliveryState, type DeliveryState, type QueueEntry } from "@/utils/breeding/mutation-queue";
import type { DatedMutation } from "@/utils/breeding/record-types";

import { prefetchThumbnails } from "./prefetch-thumbnails";

interface ReplayHandlers {
  sendMutation: (mutation: DatedMutation) => Promise<unknown>;
  /** Called when a replay ends, with the mutations that the server accepted or rejected, if there are any. */
  onAnswered: (mutations: DatedMutation[]) => void;
}

const activeReplaysByUserId = new Map<string, Promise<void>>();

function getNextEntry(userId: string): QueueEntry | undefined {
  return findNextEntry(getRecordQueue(userId).getState().entries);
}

/** Rejects if the same request can succeed later, which leaves the entry pending. */
async function deliverMutation(mutation: DatedMutation, { sendMutation }: ReplayHandlers): Promise<DeliveryState> {
  try {
    await sendMutation(mutation);
    return { status: "sent" };
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error) || error.status === 401) throw error;
    const isAlreadyDeleted = !("values" in mutation) && isNotFoundError(error);
    return isAlreadyDeleted ? { status: "sent" } : { status: "rejected", errorCode: error.code };
  }
}

async function drainQueue(userId: string, handlers: ReplayHandlers): Promise<void> {
  const answeredMutations: DatedMutation[] = [];
  try {
    for (let entry = getNextEntry(userId); entry; entry = getNextEntry(userId)) {
      const { id, mutation } = entry;
      const state = await deliverMutation(mutation, handlers);
      if (!isSignedIn(userId)) return;
      updateQueue(userId, (entries) => setDeliveryState(entries, id, state));
      answeredMutations.push(mutation);
    }
  } finally {
    activeReplaysByUserId.delete(userId);
    if (answeredMutations.length > 0) handlers.onAnswered(answeredMutations);
  }
}

/** Sends the pending entries one at a time, in order. A call during a replay joins that replay. */
export async function replayQueue(userId: string, handlers: ReplayHandlers): Promise<void> {
  if (!getNextEntry(userId)) return;
  const replay = activeReplaysByUserId.get(userId) ?? drainQueue(userId, handlers);
  activeReplaysByUserId.set(userId, replay);
  await replay;
}

/** Fetches what changed since the stored revision, and resolves to the server's revision. */
export async function pullRecordChanges(
  userId: string,
  fetchChanges: (query: { sinceRevision: number; syncToken?: string }) => Promise<RecordChanges>,
): Promise<number> {
  const { revision, syncToken } = getConfirmedRecordStore(userId).getState();
  // Only what was sent before the request is certain to be in the response.
  const { entries } = getRecordQueue(userId).getState();
  const confirmedIds = new Set(entries.filter((entry) => entry.status === "sent").map((entry) => entry.id));

  // Without a token the server cannot verify the stored revision, so all records are requested.
  const changes = await fetchChanges({ sinceRevision: syncToken && revision ? revision : 0, syncToken });
  // A response that arrives after a sign-out must not put that user's records back on the device.
  if (!isSignedIn(userId)) return changes.revision;
  // A concurrent pull has stored its response. Revisions cannot order the two, because a restore lowers them.
  if (getConfirmedRecordStore(userId).getState().syncToken !== syncToken)
    return pullRecordChanges(userId, fetchChanges);

  if (changes.isSnapshot) replaceConfirmedRecords(userId, changes);
  else mergeConfirmedRecords(userId, changes);
  if (confirmedIds.size > 0) updateQueue(userId, (queued) => queued.filter((entry) => !confirmedIds.has(entry.id)));
  void prefetchThumbnails(userId, changes.animals);
  return changes.revision;
}
