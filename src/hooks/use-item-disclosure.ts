import { useState } from "react";

import { useDisclosure } from "./use-disclosure";

interface ItemDisclosure<Item> {
  /** Null until the first opening. It then stays set, for the closing sheet and for a sheet that follows it. */
  item: Item | null;
  sheetState: { isOpen: boolean; onClose: () => void };
  openItem: (item: Item) => void;
}

/** The state of the one sheet that all items of a list share. */
export function useItemDisclosure<Item>(): ItemDisclosure<Item> {
  const [item, setItem] = useState<Item | null>(null);
  const { onOpen, ...sheetState } = useDisclosure();

  function openItem(selectedItem: Item): void {
    setItem(selectedItem);
    onOpen();
  }

  return { item, sheetState, openItem };
}
