import { useState } from "react";

import type { UserSummary } from "@/api/schema";
import { useDisclosure, type Disclosure } from "@/hooks/use-disclosure";

/** A post, or a comment on the post `postId`. */
export interface LoungeItem {
  kind: "post" | "comment";
  id: string;
  postId: string;
  author: UserSummary;
}

interface LoungeMenuState {
  /** Stays set after the menu closes, because its report sheet opens then. */
  item: LoungeItem | null;
  disclosure: Disclosure;
  openMenu: (item: LoungeItem) => void;
}

/** The state of the one menu that all rows of a screen share. */
export function useLoungeMenu(): LoungeMenuState {
  const [item, setItem] = useState<LoungeItem | null>(null);
  const disclosure = useDisclosure();

  function openMenu(selectedItem: LoungeItem): void {
    setItem(selectedItem);
    disclosure.onOpen();
  }

  return { item, disclosure, openMenu };
}
