import { removeClutch, storeClutch } from "@/utils/breeding/clutch-reducer";
import { applyEggUpdate } from "@/utils/breeding/egg-reducer";
import { findPedigreeNode } from "@/utils/breeding/lineage";
import { copyRecords, storeAnimal } from "@/utils/breeding/record-tables";
import type { AnimalValues, BreedingRecords, DatedMutation, MutableRecords } from "@/utils/breeding/record-types";

function updateRow<Row>(table: Map<string, Row>, id: string, values: NoInfer<Partial<Row>>): void {
  const row = table.get(id);
  if (row) table.set(id, { ...row, ...values });
}

function updateAnimal(draft: MutableRecords, animalId: string, values: Partial<AnimalValues>): void {
  const endsListing = values.status !== undefined && values.status !== "active";
  updateRow(draft.animals, animalId, endsListing ? { ...values, activeListing: null } : values);
}

function replaceWithTombstone(draft: MutableRecords, animalId: string): void {
  const animal = draft.animals.get(animalId);
  if (!animal) return;
  storeAnimal(draft, { ...animal, isDeleted: true, name: "", morphs: [], photos: [], notes: "", activeListing: null });
}

function removePairing(draft: MutableRecords, pairingId: string): void {
  draft.pairings.delete(pairingId);
  for (const clutch of draft.clutches.values()) {
    if (clutch.pairingId === pairingId) removeClutch(draft, clutch.id);
  }
}

function applyMutation(draft: MutableRecords, mutation: DatedMutation): void {
  const id = mutation.recordId;
  const newRow = { id, isDeleted: false, createdAt: mutation.updatedAt };
  switch (mutation.type) {
    case "animal.create":
      if (findPedigreeNode(draft, id)) return;
      return storeAnimal(draft, { ...newRow, ...mutation.values, activeListing: null });
    case "animal.update":
      return updateAnimal(draft, id, mutation.values);
    case "animal.delete":
      return replaceWithTombstone(draft, id);
    case "pairing.create":
      if (!draft.pairings.has(id)) draft.pairings.set(id, { ...newRow, ...mutation.values });
      return;
    case "pairing.update":
      return updateRow(draft.pairings, id, mutation.values);
    case "pairing.delete":
      return removePairing(draft, id);
    case "clutch.create":
      if (!draft.clutches.has(id)) storeClutch(draft, { ...newRow, ...mutation.values });
      return;
    case "clutch.update": {
      const clutch = draft.clutches.get(id);
      if (clutch) storeClutch(draft, { ...clutch, ...mutation.values });
      return;
    }
    case "clutch.delete":
      return removeClutch(draft, id);
    case "egg.update":
      return applyEggUpdate(draft, id, { ...mutation.values, updatedAt: mutation.updatedAt });
  }
}

/**
 * Returns `records` as the server will have them after `mutations`. A mutation can be applied to records that already
 * include it, because a sync can arrive before the response to the write.
 */
export function applyMutations(records: BreedingRecords, mutations: readonly DatedMutation[]): BreedingRecords {
  if (mutations.length === 0) return records;
  const draft = copyRecords(records);
  for (const mutation of mutations) applyMutation(draft, mutation);
  return draft;
}
