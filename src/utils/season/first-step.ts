import type { BreedingRecords } from "@/utils/breeding/record-types";
import { isEligiblePartner } from "@/utils/season/pairing-schema";

export type FirstStep = "animals" | "missingMale" | "missingFemale" | "pairing" | "clutch";

/** Returns what a new breeder does next, or null once a clutch is recorded. */
export function getFirstStep(records: BreedingRecords): FirstStep | null {
  if (records.clutches.size > 0) return null;
  if (records.pairings.size > 0) return "clutch";

  const animals = [...records.animals.values()];
  const hasMale = animals.some((animal) => isEligiblePartner(animal, "male"));
  const hasFemale = animals.some((animal) => isEligiblePartner(animal, "female"));
  if (hasMale) return hasFemale ? "pairing" : "missingFemale";
  return hasFemale ? "missingMale" : "animals";
}
