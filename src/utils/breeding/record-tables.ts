import type { EggRecord, RecordChanges } from "@/api/schema";
import type { BreedingRecords, LocalAnimal, MutableRecords } from "@/utils/breeding/record-types";

/** Records as GET /records lists them: a deleted one has `isDeleted`. */
export type RecordLists = Pick<RecordChanges, "pairings" | "clutches" | "eggs"> & { animals: LocalAnimal[] };

export const EMPTY_RECORDS: BreedingRecords = {
  animals: new Map(),
  deletedAnimals: new Map(),
  pairings: new Map(),
  clutches: new Map(),
  eggs: new Map(),
};

export function copyRecords(records: BreedingRecords): MutableRecords {
  return {
    animals: new Map(records.animals),
    deletedAnimals: new Map(records.deletedAnimals),
    pairings: new Map(records.pairings),
    clutches: new Map(records.clutches),
    eggs: new Map(records.eggs),
  };
}

function storeRow<Row extends { id: string; isDeleted: boolean }>(table: Map<string, Row>, row: Row): void {
  if (row.isDeleted) table.delete(row.id);
  else table.set(row.id, row);
}

export function storeAnimal(draft: MutableRecords, animal: LocalAnimal): void {
  storeRow(draft.animals, animal);
  if (animal.isDeleted) draft.deletedAnimals.set(animal.id, animal);
  else draft.deletedAnimals.delete(animal.id);
}

/** Returns `records` with each of `batches` merged in, in order. */
export function mergeRecordLists(records: BreedingRecords, batches: readonly RecordLists[]): BreedingRecords {
  const draft = copyRecords(records);
  for (const { animals, pairings, clutches, eggs } of batches) {
    for (const animal of animals) storeAnimal(draft, animal);
    for (const pairing of pairings) storeRow(draft.pairings, pairing);
    for (const clutch of clutches) storeRow(draft.clutches, clutch);
    for (const egg of eggs) storeRow(draft.eggs, egg);
  }
  return draft;
}

export function listRecords(records: BreedingRecords): RecordLists {
  return {
    animals: [...records.animals.values(), ...records.deletedAnimals.values()],
    pairings: [...records.pairings.values()],
    clutches: [...records.clutches.values()],
    eggs: [...records.eggs.values()],
  };
}

export function listClutchEggs(records: BreedingRecords, clutchId: string): EggRecord[] {
  const eggs = [...records.eggs.values()].filter((egg) => egg.clutchId === clutchId);
  return eggs.sort((first, second) => first.index - second.index);
}
