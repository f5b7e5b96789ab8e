import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { deviceStorage, getUserStorageKey, listUserStorageKeys } from "@/state/storage";

const storeCaches: Map<string, unknown>[] = [];

/** Defines persisted state that each user has a copy of, and returns the getter of a user's store. */
export function defineUserStore<State>(name: string, initialState: State): (userId: string) => StoreApi<State> {
  const storesByUserId = new Map<string, StoreApi<State>>();
  storeCaches.push(storesByUserId);

  function createUserStore(userId: string): StoreApi<State> {
    const storage = createJSONStorage<State>(() => deviceStorage);
    return createStore(persist(() => initialState, { name: getUserStorageKey(userId, name), version: 1, storage }));
  }

  return (userId) => {
    const store = storesByUserId.get(userId) ?? createUserStore(userId);
    storesByUserId.set(userId, store);
    return store;
  };
}

/** Deletes the stores and drafts of `userId` from memory and from the device. */
export function deleteUserState(userId: string): void {
  for (const storesByUserId of storeCaches) storesByUserId.delete(userId);
  for (const key of listUserStorageKeys(userId)) deviceStorage.removeItem(key);
}
