import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Returns whether the app is in the foreground. `useConnectionRecovery` feeds AppState to the focus manager. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
