import type { DatedMutation, RecordMutation } from "@/utils/breeding/record-types";

/** A `sent` entry stays queued until a sync has brought its result, so that its edit never disappears in between. */
export type DeliveryState = { status: "pending" | "sent" } | { status: "rejected"; errorCode: string };

export type QueueEntry = { id: string; mutation: DatedMutation } & DeliveryState;

function listCreatedIds(mutation: RecordMutation): string[] {
  switch (mutation.type) {
    case "animal.create":
    case "pairing.create":
      return [mutation.recordId];
    case "clutch.create":
      return [mutation.recordId, ...mutation.values.eggIds];
    case "egg.update":
      return mutation.values.status === "hatched" ? [mutation.recordId] : [];
    default:
      return [];
  }
}

function listReferencedIds(mutation: RecordMutation): (string | null | undefined)[] {
  switch (mutation.type) {
    case "animal.create":
    case "animal.update":
      return [mutation.values.sireId, mutation.values.damId];
    case "pairing.create":
    case "pairing.update":
      return [mutation.values.maleId, mutation.values.femaleId];
    case "clutch.create":
    case "clutch.update":
      return [mutation.values.pairingId];
    default:
      return [];
  }
}

/** Returns the pending entries that need a record whose creation was rejected, directly or through another entry. */
export function findBlockedEntries(entries: readonly QueueEntry[]): Set<QueueEntry> {
  const missingIds = new Set<string>();
  const blockedEntries = new Set<QueueEntry>();
  for (const entry of entries) {
    const requiredIds = [entry.mutation.recordId, ...listReferencedIds(entry.mutation)];
    if (entry.status === "pending" && requiredIds.some((id) => id && missingIds.has(id))) blockedEntries.add(entry);
    if (entry.status === "rejected" || blockedEntries.has(entry)) {
      for (const id of listCreatedIds(entry.mutation)) missingIds.add(id);
    }
  }
  return blockedEntries;
}

export function findNextEntry(entries: readonly QueueEntry[]): QueueEntry | undefined {
  const blockedEntries = findBlockedEntries(entries);
  return entries.find((entry) => entry.status === "pending" && !blockedEntries.has(entry));
}

export function setDeliveryState(entries: readonly QueueEntry[], entryId: string, state: DeliveryState): QueueEntry[] {
  return entries.map((entry) => (entry.id === entryId ? { id: entryId, mutation: entry.mutation, ...state } : entry));
}

function overwriteValues<Mutation extends { values: object }>(mutation: Mutation, newValues: object): Mutation {
  const sharedFields = Object.entries(newValues).filter(([name]) => name in mutation.values);
  return { ...mutation, values: { ...mutation.values, ...Object.fromEntries(sharedFields) } };
}

/** An edit of a record also corrects that record's rejected entries, which are then sent again. */
function correctRejectedEntry(entry: QueueEntry, correction: RecordMutation): QueueEntry {
  const { id, status, mutation } = entry;
  if (status !== "rejected" || !isSameRecord(mutation, correction)) return entry;
  if (!("values" in mutation && "values" in correction)) return entry;
  return { id, status: "pending", mutation: overwriteValues(mutation, correction.values) };
}

/** Compares the kind too, because a hatchling has the id of its egg. */
function isSameRecord(first: RecordMutation, second: RecordMutation): boolean {
  return first.recordId === second.recordId && first.type.split(".")[0] === second.type.split(".")[0];
}

/** Removes `entry` and the later edits of the records that it would have created. */
export function discardEntry(entries: readonly QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const createdIds = listCreatedIds(entry.mutation);
  const blockedEntries = findBlockedEntries(entries);
  const isDependent = (other: QueueEntry) => blockedEntries.has(other) && createdIds.includes(other.mutation.recordId);
  return entries.filter((other) => other.id !== entry.id && !isDependent(other));
}

export function appendEntry(entries: readonly QueueEntry[], newEntry: QueueEntry): QueueEntry[] {
  const { mutation } = newEntry;
  if (!("values" in mutation)) {
    const obsoleteEntries = entries.filter(
      (entry) => entry.status === "rejected" && isSameRecord(entry.mutation, mutation),
    );
    return obsoleteEntries.reduce(discardEntry, [...entries, newEntry]);
  }
  const correctedEntries = entries.map((entry) => correctRejectedEntry(entry, mutation));
  return Object.keys(mutation.values).length > 0 ? [...correctedEntries, newEntry] : correctedEntries;
}
