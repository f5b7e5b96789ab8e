import { findPedigreeNode } from "@/utils/breeding/lineage";
import { getAnimalName } from "@/utils/breeding/record-text";
import type { BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";

export const PARENT_ROLES = [
  { name: "sire", sex: "male", idField: "sireId", externalField: "externalSire" },
  { name: "dam", sex: "female", idField: "damId", externalField: "externalDam" },
] as const;
export type ParentRole = (typeof PARENT_ROLES)[number];

const GENERATIONS = ["parent", "grandparent", "greatGrandparent"] as const;
type Generation = (typeof GENERATIONS)[number];

export interface PedigreeAncestor {
  role: ParentRole;
  generation: Generation;
  /** Null if the ancestor is not recorded. */
  name: string | null;
  /** Undefined for an unknown, external or deleted ancestor. */
  animal: LocalAnimal | undefined;
  /** The sire and the dam. Empty in the last generation. */
  parents: PedigreeAncestor[];
}

function buildParents(
  records: BreedingRecords,
  offspring: LocalAnimal | undefined,
  [generation, ...earlierGenerations]: readonly Generation[],
): PedigreeAncestor[] {
  if (!generation) return [];
  return PARENT_ROLES.map((role) => {
    const id = offspring?.[role.idField];
    return {
      role,
      generation,
      name: id ? getAnimalName(records, id) : (offspring?.[role.externalField] ?? null),
      animal: id ? records.animals.get(id) : undefined,
      parents: buildParents(records, id ? findPedigreeNode(records, id) : undefined, earlierGenerations),
    };
  });
}

/** Returns the sire and the dam of `animal`, each with two further generations. */
export function buildPedigree(records: BreedingRecords, animal: LocalAnimal): PedigreeAncestor[] {
  return buildParents(records, animal, GENERATIONS);
}

/** Returns the number of generations in which at least one ancestor is recorded. */
export function countRecordedGenerations(ancestors: PedigreeAncestor[]): number {
  if (ancestors.every((ancestor) => ancestor.name === null)) return 0;
  return 1 + countRecordedGenerations(ancestors.flatMap((ancestor) => ancestor.parents));
}
