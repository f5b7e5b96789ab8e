import { getConfirmedRecordStore, mergeConfirmedRecords } from "@/state/breeding/confirmed-records";
import { deviceStorage, listUserStorageKeys } from "@/state/storage";
import { deleteUserState } from "@/state/user-store";
import { buildAnimal, buildRecordChanges } from "@/test/factories/records";

const USER_ID = "user-1";

beforeEach(() => deleteUserState(USER_ID));

function mergeAnimals(revision: number, animalCount: number, name: string): void {
  const animals = Array.from({ length: animalCount }, (_, index) => buildAnimal({ id: `animal-${index}`, name }));
  mergeConfirmedRecords(USER_ID, buildRecordChanges({ revision, animals }));
}

/** Drops the stores from memory and keeps what they have written. */
function restartApp(): void {
  const items = listUserStorageKeys(USER_ID).map((key) => ({ key, value: deviceStorage.getItem(key) ?? "" }));
  deleteUserState(USER_ID);
  for (const { key, value } of items) deviceStorage.setItem(key, value);
}

it("restores the snapshot with its journal after a restart", () => {
  mergeAnimals(1, 300, "Juniper");
  mergeAnimals(2, 1, "June");
  const stateBeforeRestart = getConfirmedRecordStore(USER_ID).getState();

  restartApp();

  expect(getConfirmedRecordStore(USER_ID).getState()).toEqual(stateBeforeRestart);
});

it("serializes only the changed record of 3,000", () => {
  mergeAnimals(1, 3_000, "Juniper");
  const setItem = jest.spyOn(deviceStorage, "setItem");

  mergeAnimals(2, 1, "June");

  expect(setItem.mock.calls.join().length).toBeLessThan(1_000);
});

it.each(["snapshot", "journal"])("opens a %s that release 1.0.0 stored", (name) => {
  deviceStorage.setItem(
    `user/user-1/records/v1/${name}`,
    `[{"revision":9,"pairings":[],"clutches":[],"eggs":[],"animals":[
      {"id":"animal-1","isDeleted":false,"createdAt":"2026-01-15T12:00:00Z","name":"Juniper","species":"crested_gecko",
       "sex":"female","morphs":[],"status":"active","hatchDate":null,"season":2026,"sireId":null,"damId":null,
       "externalSire":null,"externalDam":null,"photos":[],"notes":""}]}]`,
  );

  const { revision, records } = getConfirmedRecordStore(USER_ID).getState();

  expect([revision, records.animals.get("animal-1")]).toEqual([9, buildAnimal({ activeListing: null })]);
});
