import type { AnimalRecord, ClutchRecord, EggRecord, PairingRecord, RecordChanges } from "@/api/schema";
import { replaceConfirmedRecords } from "@/state/breeding/confirmed-records";
import { getRecordQueue } from "@/state/breeding/record-queue";
import { EMPTY_RECORDS, mergeRecordLists } from "@/utils/breeding/record-tables";
import type { BreedingRecords, DatedMutation } from "@/utils/breeding/record-types";

import { buildAccount } from "./accounts";

const COMMON_FIELDS = { isDeleted: false, createdAt: "2026-01-15T12:00:00Z" };

export function buildAnimal(overrides: Partial<AnimalRecord> = {}): AnimalRecord {
  return {
    ...COMMON_FIELDS,
    id: "animal-1",
    name: "Juniper",
    species: "crested_gecko",
    sex: "female",
    morphs: [],
    status: "active",
    hatchDate: null,
    season: 2026,
    sireId: null,
    damId: null,
    externalSire: null,
    externalDam: null,
    photos: [],
    notes: "",
    activeListing: null,
    ...overrides,
  };
}

export function buildListedAnimal(overrides: Partial<AnimalRecord> = {}): AnimalRecord {
  const activeListing = { id: "listing-1", status: "available", price: "480.00", currency: "USD" } as const;
  return buildAnimal({ activeListing, ...overrides });
}

export function buildPairing(overrides: Partial<PairingRecord> = {}): PairingRecord {
  return {
    ...COMMON_FIELDS,
    id: "pairing-1",
    maleId: "atlas",
    femaleId: "pearl",
    season: 2026,
    pairedOn: "2026-03-01",
    notes: "",
    ...overrides,
  };
}

export function buildClutch(overrides: Partial<ClutchRecord> = {}): ClutchRecord {
  return {
    ...COMMON_FIELDS,
    id: "clutch-1",
    pairingId: "pairing-1",
    laidOn: "2026-05-01",
    eggCount: 2,
    incubationTempC: null,
    incubationDays: 60,
    ...overrides,
  };
}

export function buildEgg(overrides: Partial<EggRecord> = {}): EggRecord {
  return {
    ...COMMON_FIELDS,
    id: "egg-1",
    clutchId: "clutch-1",
    index: 1,
    expectedHatch: "2026-06-30",
    status: "incubating",
    hatchedOn: null,
    hatchedAnimalId: null,
    ...overrides,
  };
}

export function buildRecordChanges(overrides: Partial<RecordChanges> = {}): RecordChanges {
  const { revision = 1 } = overrides;
  return {
    revision,
    syncToken: `token-${revision}`,
    isSnapshot: false,
    animals: [],
    pairings: [],
    clutches: [],
    eggs: [],
    ...overrides,
  };
}

/** Atlas × Pearl, with one clutch of two incubating eggs. */
export function buildPairWithClutch(): RecordChanges {
  return buildRecordChanges({
    animals: [buildAnimal({ id: "atlas", name: "Atlas", sex: "male" }), buildAnimal({ id: "pearl", name: "Pearl" })],
    pairings: [buildPairing()],
    clutches: [buildClutch()],
    eggs: [buildEgg(), buildEgg({ id: "egg-2", index: 2 })],
  });
}

export function buildRecords(lists: Partial<RecordChanges> = {}): BreedingRecords {
  return mergeRecordLists(EMPTY_RECORDS, [buildRecordChanges(lists)]);
}

/** Gives the default account these records as if it had synced. Call it before rendering. */
export function preloadRecords(lists: Partial<RecordChanges> = {}): void {
  replaceConfirmedRecords(buildAccount().id, buildRecordChanges(lists));
}

/** Returns what the default account has written. */
export function listQueuedMutations(): DatedMutation[] {
  const { entries } = getRecordQueue(buildAccount().id).getState();
  return entries.map((entry) => entry.mutation);
}
