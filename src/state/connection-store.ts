import { create } from "zustand";

/** `isOnline` is false from a lost network or a failed request until the server next responds. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export function setIsOnline(isOnline: boolean): void {
  useConnectionStore.setState((state) => (state.isOnline === isOnline ? state : { isOnline }));
}
