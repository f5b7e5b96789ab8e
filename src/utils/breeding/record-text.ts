import type { Sex } from "@/api/schema";
import { t } from "@/i18n";
import { formatAge } from "@/utils/animal-text";
import { listAnimalPairings, listOffspring } from "@/utils/breeding/lineage";
import type { BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";
import { calculateAgeMonths, type IsoDate } from "@/utils/calendar-date";

const MAX_NAMED_CONFLICT_COUNT = 4;
const MONTHS_PER_YEAR = 12;

/** Counts years from the second birthday on. Listings stay in months, to agree with the age filter. */
export function formatRecordAge(hatchDate: IsoDate, currentDate: IsoDate, length: "short" | "long"): string {
  const years = Math.floor(calculateAgeMonths(hatchDate, currentDate) / MONTHS_PER_YEAR);
  return years < 2 ? formatAge(hatchDate, currentDate, length) : t(`breeding.ageInYears.${length}`, { years });
}

/** Returns every morph, hets included: "Lilly White, het Axanthic". */
export function formatMorphList(morphs: readonly string[]): string {
  return morphs.join(", ") || t("breeding.noMorphs");
}

export function getAnimalName(records: BreedingRecords, animalId: string): string {
  return records.animals.get(animalId)?.name ?? t("breeding.deletedAnimal");
}

export function describeAnimalDeletion(
  records: BreedingRecords,
  { id, name, activeListing }: LocalAnimal,
): { title: string; message: string } {
  const offspringCount = listOffspring(records, id).length;
  const sentences = [
    t("breeding.deletion.message"),
    offspringCount > 0 && t("breeding.deletion.offspring", { count: offspringCount }),
    activeListing && t("breeding.deletion.listing"),
  ];
  return { title: t("breeding.deletion.title", { name }), message: sentences.filter(Boolean).join(" ") };
}

/** Names the pairings and offspring of `animalId` that contradict `sex`, or returns null if none does. */
export function describeSexConflict(records: BreedingRecords, animalId: string, sex: Sex): string | null {
  const isContradicted = (maleId: string | null) => sex !== (maleId === animalId ? "male" : "female");
  const pairingTexts = listAnimalPairings(records, animalId)
    .filter(({ maleId }) => isContradicted(maleId))
    .map(({ maleId, femaleId, season }) => {
      const name = getAnimalName(records, maleId === animalId ? femaleId : maleId);
      return t("breeding.sexConflict.pairing", { name, season });
    });
  const offspringTexts = listOffspring(records, animalId)
    .filter(({ sireId }) => isContradicted(sireId))
    .map(({ name }) => t("breeding.sexConflict.offspring", { name }));

  const texts = [...pairingTexts, ...offspringTexts];
  if (texts.length === 0) return null;
  const namedTexts = texts.slice(0, MAX_NAMED_CONFLICT_COUNT);
  return t("breeding.sexConflict.message", { records: namedTexts.join(", "), count: texts.length - namedTexts.length });
}
