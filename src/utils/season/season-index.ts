import type { ClutchRecord, EggRecord, PairingRecord } from "@/api/schema";
import type { BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";
import type { IsoDate } from "@/utils/calendar-date";
import { compareStrings } from "@/utils/compare-strings";

export const PARENT_SEXES = ["male", "female"] as const;
export type ParentSex = (typeof PARENT_SEXES)[number];

/** A deleted parent is undefined. */
export interface LinkedPairing extends PairingRecord, Record<ParentSex, LocalAnimal | undefined> {
  /** Latest lay date first. */
  clutches: LinkedClutch[];
}

export interface LinkedClutch extends ClutchRecord {
  pairing: LinkedPairing;
  /** Within the pairing by lay date, starting at 1. */
  position: number;
  /** That of its incubating eggs. Null once every egg is resolved. */
  expectedHatch: IsoDate | null;
  eggs: LinkedEgg[];
}

export interface IncubatingClutch extends LinkedClutch {
  expectedHatch: IsoDate;
}

export interface LinkedEgg extends EggRecord {
  clutch: LinkedClutch;
  hatchling: LocalAnimal | undefined;
}

export interface SeasonIndex {
  /** Latest season first, and within a season in the order in which they were paired. */
  pairings: LinkedPairing[];
  /** Latest lay date first. */
  clutches: LinkedClutch[];
  /** Earliest expected hatch first. */
  incubatingClutches: IncubatingClutch[];
  pairingsById: ReadonlyMap<string, LinkedPairing>;
  clutchesById: ReadonlyMap<string, LinkedClutch>;
  eggsById: ReadonlyMap<string, LinkedEgg>;
}

const indexCache = new WeakMap<BreedingRecords, SeasonIndex>();

export function isIncubatingClutch(clutch: LinkedClutch): clutch is IncubatingClutch {
  return clutch.expectedHatch !== null;
}

function linkPairings({ pairings, animals }: BreedingRecords): Map<string, LinkedPairing> {
  const pairingsById = new Map<string, LinkedPairing>();
  for (const pairing of pairings.values()) {
    const male = animals.get(pairing.maleId);
    const female = animals.get(pairing.femaleId);
    pairingsById.set(pairing.id, { ...pairing, male, female, clutches: [] });
  }
  return pairingsById;
}

/** Also adds each clutch to its pairing. The result is ordered by lay date, then by id, as the server numbers them. */
function linkClutches(records: BreedingRecords, pairingsById: SeasonIndex["pairingsById"]): Map<string, LinkedClutch> {
  const clutchesById = new Map<string, LinkedClutch>();
  const sortedRecords = [...records.clutches.values()].sort(
    (first, second) => compareStrings(first.laidOn, second.laidOn) || compareStrings(first.id, second.id),
  );
  for (const record of sortedRecords) {
    const pairing = pairingsById.get(record.pairingId);
    if (!pairing) continue;
    const position = pairing.clutches.length + 1;
    const clutch = { ...record, pairing, position, expectedHatch: null, eggs: [] };
    pairing.clutches.unshift(clutch);
    clutchesById.set(clutch.id, clutch);
  }
  return clutchesById;
}

/** Also adds each egg to its clutch. */
function linkEggs(records: BreedingRecords, clutchesById: SeasonIndex["clutchesById"]): Map<string, LinkedEgg> {
  const eggsById = new Map<string, LinkedEgg>();
  for (const record of [...records.eggs.values()].sort((first, second) => first.index - second.index)) {
    const clutch = clutchesById.get(record.clutchId);
    if (!clutch) continue;
    const hatchling = record.hatchedAnimalId ? records.animals.get(record.hatchedAnimalId) : undefined;
    const egg = { ...record, clutch, hatchling };
    clutch.eggs.push(egg);
    if (egg.status === "incubating") clutch.expectedHatch = egg.expectedHatch;
    eggsById.set(egg.id, egg);
  }
  return eggsById;
}

function buildSeasonIndex(records: BreedingRecords): SeasonIndex {
  const pairingsById = linkPairings(records);
  const clutchesById = linkClutches(records, pairingsById);
  const eggsById = linkEggs(records, clutchesById);
  const pairings = [...pairingsById.values()].sort(
    (first, second) => second.season - first.season || compareStrings(first.pairedOn, second.pairedOn),
  );
  const clutches = [...clutchesById.values()].reverse();
  const incubatingClutches = clutches
    .filter(isIncubatingClutch)
    .sort((first, second) => compareStrings(first.expectedHatch, second.expectedHatch));
  return { pairings, clutches, incubatingClutches, pairingsById, clutchesById, eggsById };
}

/** Returns `records` with their references resolved. It is built once for each version, and all screens share it. */
export function getSeasonIndex(records: BreedingRecords): SeasonIndex {
  const index = indexCache.get(records) ?? buildSeasonIndex(records);
  indexCache.set(records, index);
  return index;
}
