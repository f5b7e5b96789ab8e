import { useEffect, useState } from "react";

/** Returns whether `isActive` has been true for at least `delayMs`. */
export function useSustainedFlag(isActive: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isActive, delayMs]);

  return isActive && hasElapsed;
}
