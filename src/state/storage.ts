import { createMMKV } from "react-native-mmkv";

const mmkv = createMMKV({ id: "lamella" });

/** The device's key-value store, in the shape that zustand and react-query persist to. */
export const deviceStorage = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};

/** Returns the key of a value that only `userId` may see. It outlives a refused token, but not a sign-out. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export function listUserStorageKeys(userId: string): string[] {
  return mmkv.getAllKeys().filter((key) => key.startsWith(getUserStorageKey(userId, "")));
}
