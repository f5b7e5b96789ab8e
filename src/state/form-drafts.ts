import { deviceStorage, getUserStorageKey } from "@/state/storage";

interface DraftStorage<Values> {
  readDraft: () => Partial<Values> | null;
  writeDraft: (values: Partial<Values>) => void;
  deleteDraft: () => void;
}

/** Returns the storage of one form's unsaved values. */
export function createDraftStorage<Values>(userId: string, draftName: string): DraftStorage<Values> {
  const key = getUserStorageKey(userId, `draft/${draftName}`);
  return {
    readDraft: () => JSON.parse(deviceStorage.getItem(key) ?? "null"),
    writeDraft: (values) => deviceStorage.setItem(key, JSON.stringify(values)),
    deleteDraft: () => deviceStorage.removeItem(key),
  };
}
