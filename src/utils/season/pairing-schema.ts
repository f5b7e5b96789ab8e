import { z } from "zod";

import { MAX_DESCRIPTION_LENGTH } from "@/constants/input-limits";
import { t } from "@/i18n";
import type { BreedingRecords, LocalAnimal, PairingValues } from "@/utils/breeding/record-types";
import type { ParentSex } from "@/utils/season/season-index";
import { createTextSchema } from "@/utils/text-schema";

export function isEligiblePartner(animal: LocalAnimal | undefined, sex: ParentSex): boolean {
  return animal?.sex === sex && animal.status === "active";
}

/** A partner of `savedPairing` stays valid after it is sold, deceased or deleted. */
export function createPairingSchema(
  animals: BreedingRecords["animals"],
  savedPairing?: PairingValues,
): z.ZodType<PairingValues, PairingValues> {
  function createPartnerSchema(sex: ParentSex): z.ZodString {
    const isValidId = (id: string) => id === savedPairing?.[`${sex}Id`] || isEligiblePartner(animals.get(id), sex);
    return z.string().refine(isValidId, t(`season.pairing.validation.${sex}`));
  }

  return z.object({
    maleId: createPartnerSchema("male"),
    femaleId: createPartnerSchema("female"),
    season: z.int(),
    pairedOn: z.iso.date(),
    notes: createTextSchema(MAX_DESCRIPTION_LENGTH),
  });
}
