import { createStore, type StoreApi } from "zustand";

import { getRecordQueue } from "@/state/breeding/record-queue";
import { deviceStorage, getUserStorageKey } from "@/state/storage";
import { EMPTY_RECORDS, listRecords, mergeRecordLists, type RecordLists } from "@/utils/breeding/record-tables";
import type { BreedingRecords } from "@/utils/breeding/record-types";

// The records are stored as a snapshot and a journal of later syncs, so that a save does not serialize all of them.
const SNAPSHOT_NAME = "records/v1/snapshot";
const JOURNAL_NAME = "records/v1/journal";
const MAX_JOURNAL_RECORD_COUNT = 200;

interface RecordBatch extends RecordLists {
  revision: number;
  /** Missing in a batch that release 1.0.0 stored. */
  syncToken?: string;
}

interface ConfirmedState {
  /** Null until the first sync on this device. */
  revision: number | null;
  syncToken: string | undefined;
  records: BreedingRecords;
}

// Keyed by the user's queue, so that `deleteUserState` drops both from memory.
const storesByQueue = new WeakMap<object, StoreApi<ConfirmedState>>();

/** A batch without a token also lacks `activeListing`, which the snapshot of the next sync brings. */
function migrateBatch(batch: RecordBatch): RecordBatch {
  if (batch.syncToken) return batch;
  return { ...batch, animals: batch.animals.map((animal) => ({ ...animal, activeListing: null })) };
}

function readBatches(userId: string, name: string): RecordBatch[] {
  return JSON.parse(deviceStorage.getItem(getUserStorageKey(userId, name)) ?? "[]").map(migrateBatch);
}

function writeBatches(userId: string, name: string, batches: RecordBatch[]): void {
  deviceStorage.setItem(getUserStorageKey(userId, name), JSON.stringify(batches));
}

function countRecords({ animals, pairings, clutches, eggs }: RecordLists): number {
  return animals.length + pairings.length + clutches.length + eggs.length;
}

function loadState(userId: string): ConfirmedState {
  const batches = [...readBatches(userId, SNAPSHOT_NAME), ...readBatches(userId, JOURNAL_NAME)];
  const { revision = null, syncToken } = batches.at(-1) ?? {};
  return { revision, syncToken, records: mergeRecordLists(EMPTY_RECORDS, batches) };
}

function writeSnapshot(userId: string, snapshot: RecordBatch): void {
  // If the app ends between the two writes, the older snapshot remains and the next sync continues from it.
  writeBatches(userId, JOURNAL_NAME, []);
  writeBatches(userId, SNAPSHOT_NAME, [snapshot]);
}

/** Returns the store of the records as the server last reported them. */
export function getConfirmedRecordStore(userId: string): StoreApi<ConfirmedState> {
  const queue = getRecordQueue(userId);
  const store = storesByQueue.get(queue) ?? createStore(() => loadState(userId));
  storesByQueue.set(queue, store);
  return store;
}

/** Merges the changes up to `batch.revision`. */
export function mergeConfirmedRecords(userId: string, batch: RecordBatch): void {
  const store = getConfirmedRecordStore(userId);
  const current = store.getState();
  if (batch.revision === current.revision) return;

  const { revision, syncToken } = batch;
  const records = mergeRecordLists(current.records, [batch]);
  const journal = [...readBatches(userId, JOURNAL_NAME), batch];
  const journalRecordCount = journal.reduce((sum, entry) => sum + countRecords(entry), 0);
  if (journalRecordCount > MAX_JOURNAL_RECORD_COUNT) {
    writeSnapshot(userId, { revision, syncToken, ...listRecords(records) });
  } else {
    writeBatches(userId, JOURNAL_NAME, journal);
  }
  store.setState({ revision, syncToken, records });
}

export function replaceConfirmedRecords(userId: string, snapshot: RecordBatch): void {
  writeSnapshot(userId, snapshot);
  getConfirmedRecordStore(userId).setState(loadState(userId));
}
