import type { ClutchRecord, EggRecord } from "@/api/schema";
import { listClutchEggs } from "@/utils/breeding/record-tables";
import type { MutableRecords } from "@/utils/breeding/record-types";
import { addDaysToIsoDate, type IsoDate } from "@/utils/calendar-date";

// Screens read this date for every clutch after each save, and date arithmetic would dominate that pass.
const expectedHatchByClutch = new WeakMap<object, IsoDate>();

export function calculateExpectedHatch(clutch: Pick<ClutchRecord, "laidOn" | "incubationDays">): IsoDate {
  const expectedHatch = expectedHatchByClutch.get(clutch) ?? addDaysToIsoDate(clutch.laidOn, clutch.incubationDays);
  expectedHatchByClutch.set(clutch, expectedHatch);
  return expectedHatch;
}

/** Added eggs take the lowest free indexes. */
function addMissingEggs(draft: MutableRecords, clutch: ClutchRecord, eggs: EggRecord[], eggIds: string[]): void {
  const usedIndexes = new Set(eggs.map((egg) => egg.index));
  const newIds = eggIds.filter((id) => !draft.eggs.has(id)).slice(0, clutch.eggCount - eggs.length);
  let index = 1;
  for (const id of newIds) {
    while (usedIndexes.has(index)) index += 1;
    usedIndexes.add(index);
    draft.eggs.set(id, {
      id,
      index,
      isDeleted: false,
      createdAt: clutch.createdAt,
      clutchId: clutch.id,
      expectedHatch: calculateExpectedHatch(clutch),
      status: "incubating",
      hatchedOn: null,
      hatchedAnimalId: null,
    });
  }
}

/** Removes the unhatched eggs with the highest indexes. */
function removeSurplusEggs(draft: MutableRecords, clutch: ClutchRecord, eggs: EggRecord[]): void {
  const removableEggs = eggs.filter((egg) => egg.status !== "hatched").reverse();
  for (const egg of removableEggs.slice(0, eggs.length - clutch.eggCount)) draft.eggs.delete(egg.id);
}

/** Stores a new or edited clutch, and brings its eggs in line with it. */
export function storeClutch(
  draft: MutableRecords,
  { eggIds = [], ...clutch }: ClutchRecord & { eggIds?: string[] },
): void {
  if (!draft.pairings.has(clutch.pairingId)) return;
  draft.clutches.set(clutch.id, clutch);
  const eggs = listClutchEggs(draft, clutch.id);
  for (const egg of eggs) {
    if (egg.status === "incubating") draft.eggs.set(egg.id, { ...egg, expectedHatch: calculateExpectedHatch(clutch) });
  }
  if (clutch.eggCount > eggs.length) addMissingEggs(draft, clutch, eggs, eggIds);
  else removeSurplusEggs(draft, clutch, eggs);
}

export function removeClutch(draft: MutableRecords, clutchId: string): void {
  draft.clutches.delete(clutchId);
  for (const egg of listClutchEggs(draft, clutchId)) draft.eggs.delete(egg.id);
}
