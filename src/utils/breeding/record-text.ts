import { t } from "@/i18n";
import type { BreedingRecords } from "@/utils/breeding/record-types";

/** Returns every morph, hets included: "Lilly White, het Axanthic". */
export function formatMorphList(morphs: readonly string[]): string {
  return morphs.join(", ") || t("breeding.noMorphs");
}

export function getAnimalName(records: BreedingRecords, animalId: string): string {
  return records.animals.get(animalId)?.name ?? t("breeding.deletedAnimal");
}
