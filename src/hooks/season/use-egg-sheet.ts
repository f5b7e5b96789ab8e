import { useState } from "react";

import { useDisclosure } from "@/hooks/use-disclosure";
import type { LinkedEgg } from "@/utils/season/season-index";

export interface EggSheetState {
  /** As it was when the sheet opened, so that the buttons do not change while the sheet closes. */
  egg: LinkedEgg;
  isOpen: boolean;
  onClose: () => void;
}

/** `eggSheet` is null until an egg has been pressed. */
export function useEggSheet(): { eggSheet: EggSheetState | null; openEggSheet: (egg: LinkedEgg) => void } {
  const [egg, setEgg] = useState<LinkedEgg | null>(null);
  const { isOpen, onOpen, onClose } = useDisclosure();

  function openEggSheet(pressedEgg: LinkedEgg): void {
    setEgg(pressedEgg);
    onOpen();
  }

  return { eggSheet: egg && { egg, isOpen, onClose }, openEggSheet };
}
