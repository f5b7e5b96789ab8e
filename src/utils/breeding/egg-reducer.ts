import type { EggUpdate, PairingRecord } from "@/api/schema";
import { t } from "@/i18n";
import { calculateExpectedHatch } from "@/utils/breeding/clutch-reducer";
import { findPedigreeNode, listAnimalPairings, listOffspring } from "@/utils/breeding/lineage";
import { storeAnimal } from "@/utils/breeding/record-tables";
import type { MutableRecords } from "@/utils/breeding/record-types";
import { formatIsoDate, type IsoDate } from "@/utils/calendar-date";

function getHatchDate(update: EggUpdate): IsoDate {
  return update.hatchedOn ?? formatIsoDate(new Date(update.updatedAt));
}

/** Creates the hatchling with the id of its egg, or restores the one that an undo removed. */
function addHatchling(draft: MutableRecords, eggId: string, pairing: PairingRecord, update: EggUpdate): void {
  const removedHatchling = draft.deletedAnimals.get(eggId);
  storeAnimal(draft, {
    id: eggId,
    createdAt: update.updatedAt,
    species: findPedigreeNode(draft, pairing.femaleId)?.species ?? "",
    sex: "unsexed",
    morphs: [],
    photos: [],
    notes: "",
    activeListing: null,
    ...removedHatchling,
    isDeleted: false,
    status: "active",
    name: update.hatchlingName || removedHatchling?.name || t("breeding.unnamedHatchling"),
    hatchDate: getHatchDate(update),
    season: pairing.season,
    sireId: pairing.maleId,
    damId: pairing.femaleId,
    externalSire: null,
    externalDam: null,
  });
}

function removeUnreferencedHatchling(draft: MutableRecords, animalId: string): void {
  const hatchling = draft.animals.get(animalId);
  const isReferenced = listOffspring(draft, animalId).length > 0 || listAnimalPairings(draft, animalId).length > 0;
  if (hatchling && !hatchling.activeListing && !isReferenced) storeAnimal(draft, { ...hatchling, isDeleted: true });
}

export function applyEggUpdate(draft: MutableRecords, eggId: string, update: EggUpdate): void {
  const egg = draft.eggs.get(eggId);
  const clutch = egg && draft.clutches.get(egg.clutchId);
  const pairing = clutch && draft.pairings.get(clutch.pairingId);
  if (!egg || !clutch || !pairing) return;

  const { status } = update;
  if (status !== "hatched") {
    const expectedHatch = status === "incubating" ? calculateExpectedHatch(clutch) : egg.expectedHatch;
    draft.eggs.set(eggId, { ...egg, status, expectedHatch, hatchedOn: null, hatchedAnimalId: null });
    if (egg.hatchedAnimalId) removeUnreferencedHatchling(draft, egg.hatchedAnimalId);
    return;
  }

  const hatchling = draft.animals.get(eggId);
  draft.eggs.set(eggId, { ...egg, status, hatchedOn: getHatchDate(update), hatchedAnimalId: eggId });
  if (hatchling) storeAnimal(draft, { ...hatchling, hatchDate: getHatchDate(update) });
  else if (egg.status !== "hatched") addHatchling(draft, eggId, pairing, update);
}
