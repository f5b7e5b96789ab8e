import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns `value`, but keeps the previous one while the screen is covered, so that a covered screen derives nothing. */
export function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return isFocused ? value : focusedValue;
}
