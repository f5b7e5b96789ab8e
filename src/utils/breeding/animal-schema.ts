import { z } from "zod";

import type { AnimalStatus, Sex } from "@/api/schema";
import { MAX_MORPH_COUNT } from "@/constants/animal-limits";
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from "@/constants/input-limits";
import { t } from "@/i18n";
import { createsLineageCycle } from "@/utils/breeding/lineage";
import { describeSexConflict } from "@/utils/breeding/record-text";
import type { AnimalValues, BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";
import { getCalendarYear, type IsoDate } from "@/utils/calendar-date";
import { createTextSchema } from "@/utils/text-schema";

export const SEXES = ["female", "male", "unsexed"] as const satisfies Sex[];
export const ANIMAL_STATUSES = ["active", "sold", "deceased"] as const satisfies AnimalStatus[];

const DEFAULT_SPECIES = "crested_gecko";

/** A null `season` follows the hatch date. */
export type AnimalFormValues = Omit<AnimalValues, "season"> & { season: number | null };

export function resolveSeason(values: Pick<AnimalFormValues, "season" | "hatchDate">, currentDate: IsoDate): number {
  return values.season ?? getCalendarYear(values.hatchDate ?? currentDate);
}

export function getAnimalValues({ id, isDeleted, createdAt, activeListing, ...values }: LocalAnimal): AnimalValues {
  return values;
}

/** Most collections are of one species, so a new animal starts with that of the latest one. */
export function buildNewAnimalValues(records: BreedingRecords, sex: Sex = "unsexed"): AnimalFormValues {
  return {
    name: "",
    species: [...records.animals.values()].at(-1)?.species ?? DEFAULT_SPECIES,
    sex,
    morphs: [],
    status: "active",
    hatchDate: null,
    season: null,
    sireId: null,
    damId: null,
    externalSire: null,
    externalDam: null,
    photos: [],
    notes: "",
  };
}

/** `animal` is undefined for a new animal, which has neither descendants nor pairings. */
export function createAnimalSchema(
  records: BreedingRecords,
  animal: LocalAnimal | undefined,
  currentDate: IsoDate,
): z.ZodType<AnimalValues, AnimalFormValues> {
  const parentIdSchema = z
    .string()
    .refine((id) => !animal || !createsLineageCycle(records, animal.id, id), t("breeding.errors.lineage_cycle"))
    .nullable();
  const sexSchema = z.enum(SEXES).superRefine((sex, context) => {
    const conflictText = animal && describeSexConflict(records, animal.id, sex);
    if (conflictText) context.addIssue(conflictText);
  });
  const pastDateSchema = z.string().refine((date) => date <= currentDate, t("breeding.errors.future_date"));

  return z
    .object({
      photos: z.custom<AnimalValues["photos"]>(),
      name: createTextSchema(MAX_NAME_LENGTH).min(1, t("breeding.editor.nameRequired")),
      species: createTextSchema(MAX_NAME_LENGTH).min(1, t("common.validation.required")),
      morphs: z.array(z.string()).max(MAX_MORPH_COUNT, t("breeding.editor.tooManyMorphs", { max: MAX_MORPH_COUNT })),
      sex: sexSchema,
      hatchDate: pastDateSchema.nullable(),
      season: z.number().nullable(),
      sireId: parentIdSchema,
      damId: parentIdSchema,
      externalSire: z.string().nullable(),
      externalDam: z.string().nullable(),
      status: z.enum(ANIMAL_STATUSES),
      notes: createTextSchema(MAX_DESCRIPTION_LENGTH),
    })
    .transform((values) => ({ ...values, season: resolveSeason(values, currentDate) }));
}
