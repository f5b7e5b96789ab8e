import { Image } from "expo-image";

import { ApiError } from "@/api/api-error";
import { useAuthStore } from "@/state/auth-store";
import { getConfirmedRecordStore } from "@/state/breeding/confirmed-records";
import { enqueueMutation, getRecordQueue } from "@/state/breeding/record-queue";
import { pullRecordChanges, replayQueue } from "@/state/breeding/record-sync";
import { deviceStorage, listUserStorageKeys } from "@/state/storage";
import { deleteUserState } from "@/state/user-store";
import { buildAccount } from "@/test/factories/accounts";
import { buildAnimal, buildRecordChanges, preloadRecords } from "@/test/factories/records";

const USER_ID = buildAccount().id;

beforeEach(() => {
  deleteUserState(USER_ID);
  useAuthStore.setState({ token: "token", account: buildAccount() });
});

function enqueueRenames(...recordIds: string[]): void {
  for (const recordId of recordIds)
    enqueueMutation(USER_ID, { type: "animal.update", recordId, values: { name: "June" } });
}

async function replayWith(sendMutation: jest.Mock = jest.fn()): Promise<void> {
  await Promise.allSettled([replayQueue(USER_ID, { sendMutation, onAnswered: jest.fn() })]);
}

function failFirstRequest(status: number): jest.Mock {
  return jest.fn().mockRejectedValueOnce(new ApiError(status, { code: "error", message: "" }));
}

function listStatuses(): string[] {
  const { entries } = getRecordQueue(USER_ID).getState();
  return entries.map((entry) => entry.status);
}

function buildSnapshot(revision: number, animalId: string) {
  return buildRecordChanges({ revision, isSnapshot: true, animals: [buildAnimal({ id: animalId })] });
}

function listAnimalIds(): string[] {
  return [...getConfirmedRecordStore(USER_ID).getState().records.animals.keys()];
}

describe("replayQueue", () => {
  it("sends each entry once and in order, also when it is called twice", async () => {
    const sendMutation = jest.fn();
    enqueueRenames("atlas", "pearl");

    await Promise.all([replayWith(sendMutation), replayWith(sendMutation)]);

    expect(sendMutation.mock.calls.map(([mutation]) => mutation.recordId)).toEqual(["atlas", "pearl"]);
  });

  it.each([0, 401, 429, 503])("stops and keeps the entry after status %d", async (status) => {
    enqueueRenames("atlas", "pearl");

    await replayWith(failFirstRequest(status));

    expect(listStatuses()).toEqual(["pending", "pending"]);
  });

  it.each([403, 404, 409, 410, 422])("rejects the entry and continues after status %d", async (status) => {
    enqueueRenames("atlas", "pearl");

    await replayWith(failFirstRequest(status));

    expect(listStatuses()).toEqual(["rejected", "sent"]);
  });

  it("counts the deletion of a missing record as sent", async () => {
    enqueueMutation(USER_ID, { type: "animal.delete", recordId: "atlas" });

    await replayWith(failFirstRequest(404));

    expect(listStatuses()).toEqual(["sent"]);
  });

  it("sends a queue that version 1 stored", async () => {
    const sendMutation = jest.fn();
    deviceStorage.setItem(
      "user/user-1/record-queue",
      `{"version":1,"state":{"entries":[
        {"id":"1","status":"rejected","errorCode":"lineage_cycle","mutation":
          {"type":"animal.update","recordId":"atlas","values":{"sireId":"birch"},"updatedAt":"2026-07-01T12:00:00.000Z"}},
        {"id":"2","status":"pending","mutation":
          {"type":"animal.update","recordId":"pearl","values":{"photos":[{"localPath":"photos/user-1/a.jpg"}]},
           "updatedAt":"2026-07-01T12:05:00.000Z"}}]}}`,
    );

    await replayWith(sendMutation);

    expect(sendMutation.mock.calls.flat()).toEqual([
      {
        type: "animal.update",
        recordId: "pearl",
        values: { photos: [{ localPath: "photos/user-1/a.jpg" }] },
        updatedAt: "2026-07-01T12:05:00.000Z",
      },
    ]);
  });
});

describe("pullRecordChanges", () => {
  it.each([
    ["active", 1],
    ["sold", 0],
  ] as const)("for an animal that is %s, prefetches %d thumbnails", async (status, expectedCount) => {
    const prefetch = jest.spyOn(Image, "prefetch").mockClear().mockResolvedValue(true);
    const photos = [{ url: "/1.webp", thumbnailUrl: "/1-thumbnail.webp", thumbhash: "", width: 1, height: 1 }];

    await pullRecordChanges(USER_ID, async () => buildRecordChanges({ animals: [buildAnimal({ status, photos })] }));

    expect(prefetch).toHaveBeenCalledTimes(expectedCount);
  });

  it("removes the entries that were sent before it", async () => {
    enqueueRenames("atlas");
    await replayWith();

    await pullRecordChanges(USER_ID, async () => buildRecordChanges());

    expect(listStatuses()).toEqual([]);
  });

  it("keeps an entry that was sent during its request", async () => {
    enqueueRenames("atlas");

    await pullRecordChanges(USER_ID, () => replayWith().then(() => buildRecordChanges()));

    expect(listStatuses()).toEqual(["sent"]);
  });

  it("sends the revision and the token of the previous response", async () => {
    const fetchChanges = jest.fn().mockResolvedValue(buildRecordChanges({ revision: 9, syncToken: "token-9" }));
    await pullRecordChanges(USER_ID, fetchChanges);

    await pullRecordChanges(USER_ID, fetchChanges);

    expect(fetchChanges).toHaveBeenLastCalledWith({ sinceRevision: 9, syncToken: "token-9" });
  });

  it.each([8, 9, 10])("replaces the records of revision 9 with a snapshot of revision %d", async (revision) => {
    preloadRecords({ revision: 9, animals: [buildAnimal({ id: "lost" })] });

    await pullRecordChanges(USER_ID, async () => buildSnapshot(revision, "restored"));

    expect(listAnimalIds()).toEqual(["restored"]);
  });

  it("requests all records if release 1.0.0 stored them", async () => {
    const fetchChanges = jest.fn().mockResolvedValue(buildRecordChanges());
    deviceStorage.setItem(
      "user/user-1/records/v1/journal",
      '[{"revision":9,"animals":[],"pairings":[],"clutches":[],"eggs":[]}]',
    );

    await pullRecordChanges(USER_ID, fetchChanges);

    expect(fetchChanges).toHaveBeenCalledWith({ sinceRevision: 0 });
  });

  it("repeats a request that a concurrent pull has overtaken", async () => {
    const slowResponse = Promise.withResolvers();
    const fetchChanges = jest
      .fn()
      .mockReturnValueOnce(slowResponse.promise)
      .mockResolvedValueOnce(buildRecordChanges({ revision: 3, animals: [buildAnimal({ id: "third" })] }));
    const slowPull = pullRecordChanges(USER_ID, fetchChanges);
    await pullRecordChanges(USER_ID, async () => buildSnapshot(2, "second"));

    slowResponse.resolve(buildSnapshot(1, "first"));
    await slowPull;

    expect(listAnimalIds()).toEqual(["second", "third"]);
  });

  it("stores nothing after a sign-out during its request", async () => {
    const pull = pullRecordChanges(USER_ID, async () => buildRecordChanges({ animals: [buildAnimal()] }));

    useAuthStore.setState({ token: null, account: null });
    deleteUserState(USER_ID);
    await pull;

    expect(listUserStorageKeys(USER_ID)).toEqual([]);
  });
});
