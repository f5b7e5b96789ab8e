import { buildAnimal, buildPairing } from "@/test/factories/records";
import { appendEntry, discardEntry, findNextEntry, type QueueEntry } from "@/utils/breeding/mutation-queue";
import type { RecordMutation } from "@/utils/breeding/record-types";

function buildEntry(id: string, mutation: RecordMutation): QueueEntry {
  return { id, status: "pending", mutation: { ...mutation, updatedAt: "2026-07-01T12:00:00Z" } };
}

function rejectEntry(entry: QueueEntry): QueueEntry {
  return { ...entry, status: "rejected", errorCode: "animal_limit_exceeded" };
}

const createPearl = buildEntry("create-pearl", { type: "animal.create", recordId: "pearl", values: buildAnimal() });
const sellPearl = buildEntry("sell-pearl", { type: "animal.update", recordId: "pearl", values: { status: "sold" } });
const notePearl = buildEntry("note-pearl", { type: "animal.update", recordId: "pearl", values: { notes: "42 g" } });
const pairPearl = buildEntry("pair-pearl", { type: "pairing.create", recordId: "pairing-1", values: buildPairing() });
const notePairing = buildEntry("note-pair", {
  type: "pairing.update",
  recordId: "pairing-1",
  values: { notes: "Calm" },
});
const deleteOnyx = buildEntry("delete-onyx", { type: "animal.delete", recordId: "onyx" });

describe("findNextEntry", () => {
  it("skips the entries that depend on a rejected create, directly or not", () => {
    expect(findNextEntry([rejectEntry(createPearl), notePearl, pairPearl, notePairing, deleteOnyx])).toBe(deleteOnyx);
  });

  it("does not hold back later edits of a record whose update was rejected", () => {
    expect(findNextEntry([rejectEntry(sellPearl), notePearl])).toBe(notePearl);
  });
});

describe("appendEntry", () => {
  it("merges an edit into the rejected create of its record, which becomes pending", () => {
    const [correctedEntry] = appendEntry([rejectEntry(createPearl)], sellPearl);

    expect(correctedEntry).toMatchObject({
      status: "pending",
      mutation: { values: { name: "Juniper", status: "sold" } },
    });
  });

  it("drops a rejected create when its record is deleted", () => {
    const deletePearl = buildEntry("delete-pearl", { type: "animal.delete", recordId: "pearl" });

    expect(appendEntry([rejectEntry(createPearl), notePearl], deletePearl)).toEqual([]);
  });

  it("does not queue an update without changes", () => {
    expect(appendEntry([], buildEntry("empty", { type: "animal.update", recordId: "pearl", values: {} }))).toEqual([]);
  });
});

describe("discardEntry", () => {
  it("drops the edits of a discarded record, and keeps other records that refer to it", () => {
    const rejectedEntry = rejectEntry(createPearl);

    expect(discardEntry([rejectedEntry, notePearl, pairPearl], rejectedEntry)).toEqual([pairPearl]);
  });
});
