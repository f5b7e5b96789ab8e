import { buildAnimal, buildEgg, buildListedAnimal, buildPairWithClutch, buildRecords } from "@/test/factories/records";
import { getAnimalValues } from "@/utils/breeding/animal-schema";
import { applyMutations } from "@/utils/breeding/record-reducer";
import { listClutchEggs } from "@/utils/breeding/record-tables";
import type { BreedingRecords, RecordMutation } from "@/utils/breeding/record-types";

const HATCH: RecordMutation = {
  type: "egg.update",
  recordId: "egg-2",
  values: { status: "hatched", hatchedOn: "2026-06-28", hatchlingName: "26-AP-1-2" },
};
const UNDO_HATCH: RecordMutation = { type: "egg.update", recordId: "egg-2", values: { status: "incubating" } };
const CREATE_CLUTCH: RecordMutation = {
  type: "clutch.create",
  recordId: "clutch-2",
  values: {
    pairingId: "pairing-1",
    laidOn: "2025-05-01",
    eggCount: 2,
    eggIds: ["egg-3", "egg-4"],
    incubationDays: 60,
    incubationTempC: null,
  },
};

function reduceMutations(mutations: RecordMutation[], records = buildRecords(buildPairWithClutch())): BreedingRecords {
  const datedMutations = mutations.map((mutation) => ({ ...mutation, updatedAt: "2026-07-01T12:00:00Z" }));
  return applyMutations(records, datedMutations);
}

it("leaves the confirmed records unchanged", () => {
  const records = buildRecords(buildPairWithClutch());

  reduceMutations([HATCH, CREATE_CLUTCH, { type: "animal.delete", recordId: "atlas" }], records);

  expect(records).toEqual(buildRecords(buildPairWithClutch()));
});

it("changes nothing when the records already include the mutations", () => {
  const records = reduceMutations([CREATE_CLUTCH, HATCH]);

  expect(reduceMutations([CREATE_CLUTCH, HATCH], records)).toEqual(records);
});

it("does not recreate an animal that another device deleted", () => {
  const confirmedRecords = buildRecords({ animals: [buildAnimal({ id: "june", isDeleted: true })] });
  const values = getAnimalValues(buildAnimal());

  const records = reduceMutations([{ type: "animal.create", recordId: "june", values }], confirmedRecords);

  expect(records.animals.size).toBe(0);
});

it("keeps the listing of a renamed animal", () => {
  const rename: RecordMutation = { type: "animal.update", recordId: "animal-1", values: { name: "June" } };

  const records = reduceMutations([rename], buildRecords({ animals: [buildListedAnimal()] }));

  expect(records.animals.get("animal-1")?.activeListing?.id).toBe("listing-1");
});

it.each(["sold", "deceased"] as const)("does not reopen the listing of an animal that was marked %s", (status) => {
  const mutations: RecordMutation[] = [
    { type: "animal.update", recordId: "animal-1", values: { status } },
    { type: "animal.update", recordId: "animal-1", values: { status: "active" } },
  ];

  const records = reduceMutations(mutations, buildRecords({ animals: [buildListedAnimal()] }));

  expect(records.animals.get("animal-1")?.activeListing).toBeNull();
});

it("keeps a listed hatchling when its hatch is undone", () => {
  const confirmedRecords = buildRecords({
    ...buildPairWithClutch(),
    animals: [buildListedAnimal({ id: "egg-2" })],
    eggs: [buildEgg({ id: "egg-2", status: "hatched", hatchedAnimalId: "egg-2" })],
  });

  expect(reduceMutations([UNDO_HATCH], confirmedRecords).animals.has("egg-2")).toBe(true);
});

it("creates the eggs of a new clutch", () => {
  expect(listClutchEggs(reduceMutations([CREATE_CLUTCH]), "clutch-2")).toMatchObject([
    { id: "egg-3", index: 1, expectedHatch: "2025-06-30" },
    { id: "egg-4", index: 2, expectedHatch: "2025-06-30" },
  ]);
});

it("reschedules only the incubating eggs of an edited clutch", () => {
  const records = reduceMutations([
    HATCH,
    { type: "clutch.update", recordId: "clutch-1", values: { incubationDays: 70 } },
  ]);

  expect(listClutchEggs(records, "clutch-1").map((egg) => egg.expectedHatch)).toEqual(["2026-07-10", "2026-06-30"]);
});

it("keeps a hatched egg when eggCount is lowered", () => {
  const records = reduceMutations([HATCH, { type: "clutch.update", recordId: "clutch-1", values: { eggCount: 1 } }]);

  expect([...records.eggs.keys()]).toEqual(["egg-2"]);
});

it("deletes the clutches and eggs of a deleted pairing, but not its hatchlings", () => {
  const { clutches, eggs, animals } = reduceMutations([HATCH, { type: "pairing.delete", recordId: "pairing-1" }]);

  expect([...clutches.keys(), ...eggs.keys(), ...animals.keys()]).toEqual(["atlas", "pearl", "egg-2"]);
});

it("creates a hatchling with the egg's id and the pairing's parents", () => {
  expect(reduceMutations([HATCH]).animals.get("egg-2")).toMatchObject({
    name: "26-AP-1-2",
    sex: "unsexed",
    species: "crested_gecko",
    hatchDate: "2026-06-28",
    sireId: "atlas",
    damId: "pearl",
  });
});

it("removes the hatchling on undo", () => {
  expect(reduceMutations([HATCH, UNDO_HATCH]).animals.has("egg-2")).toBe(false);
});

it("keeps a paired hatchling on undo", () => {
  const pairHatchling: RecordMutation = { type: "pairing.update", recordId: "pairing-1", values: { maleId: "egg-2" } };

  expect(reduceMutations([HATCH, pairHatchling, UNDO_HATCH]).animals.has("egg-2")).toBe(true);
});

it("restores the edited hatchling when the egg hatches again", () => {
  const addMorph: RecordMutation = { type: "animal.update", recordId: "egg-2", values: { morphs: ["Flame"] } };

  expect(reduceMutations([HATCH, addMorph, UNDO_HATCH, HATCH]).animals.get("egg-2")?.morphs).toEqual(["Flame"]);
});
