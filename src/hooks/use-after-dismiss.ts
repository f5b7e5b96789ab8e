import { useRef } from "react";
import { Platform } from "react-native";

interface AfterDismiss {
  /** Closes the sheet, then calls `callback`. */
  closeAndRun: (callback: () => void) => void;
  /** Pass it to the Sheet. */
  onDismiss: () => void;
}

/** iOS refuses to present a picker, the share sheet or another sheet while a sheet is still closing. */
export function useAfterDismiss(onClose: () => void): AfterDismiss {
  const pendingCallbackRef = useRef<(() => void) | null>(null);
  return {
    closeAndRun(callback) {
      onClose();
      if (Platform.OS === "ios") pendingCallbackRef.current = callback;
      else callback();
    },
    onDismiss() {
      pendingCallbackRef.current?.();
      pendingCallbackRef.current = null;
    },
  };
}
