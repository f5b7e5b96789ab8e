import type { PairingRecord } from "@/api/schema";
import type { BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";

/** Returns the animal, or its tombstone if it was deleted. */
export function findPedigreeNode(records: BreedingRecords, animalId: string): LocalAnimal | undefined {
  return records.animals.get(animalId) ?? records.deletedAnimals.get(animalId);
}

export function listOffspring(records: BreedingRecords, animalId: string): LocalAnimal[] {
  return [...records.animals.values()].filter(({ sireId, damId }) => sireId === animalId || damId === animalId);
}

export function listAnimalPairings(records: BreedingRecords, animalId: string): PairingRecord[] {
  return [...records.pairings.values()].filter(({ maleId, femaleId }) => maleId === animalId || femaleId === animalId);
}

/** Returns whether `parentId` is `animalId` or one of its descendants. */
export function createsLineageCycle(records: BreedingRecords, animalId: string, parentId: string): boolean {
  // Iteration over a Set also visits the ids that are added during it.
  const ancestorIds = new Set([parentId]);
  for (const ancestorId of ancestorIds) {
    const ancestor = findPedigreeNode(records, ancestorId);
    if (ancestor?.sireId) ancestorIds.add(ancestor.sireId);
    if (ancestor?.damId) ancestorIds.add(ancestor.damId);
  }
  return ancestorIds.has(animalId);
}
