import { useState } from "react";

import { useDisclosure } from "@/hooks/use-disclosure";
import type { FilterGroup } from "@/utils/search/filters";

interface FilterSheetState {
  isOpen: boolean;
  /** The one group that the sheet shows. Undefined shows all. */
  group: FilterGroup | undefined;
  /** The sheet's `key`, so that each opening starts a new draft. */
  openCount: number;
  openSheet: (group?: FilterGroup) => void;
  closeSheet: () => void;
}

export function useFilterSheet(): FilterSheetState {
  const { isOpen, onOpen, onClose } = useDisclosure();
  const [group, setGroup] = useState<FilterGroup>();
  const [openCount, setOpenCount] = useState(0);

  function openSheet(nextGroup?: FilterGroup): void {
    setGroup(nextGroup);
    setOpenCount(openCount + 1);
    onOpen();
  }

  return { isOpen, group, openCount, openSheet, closeSheet: onClose };
}
