import { useState } from "react";

import type { ReviewEntry } from "@/api/schema";
import { useDisclosure, type Disclosure } from "@/hooks/use-disclosure";

export interface ReviewSelection {
  /** Stays set after the menu closes, for the report sheet that follows it. */
  review: ReviewEntry | null;
  menu: Disclosure;
  openMenu: (review: ReviewEntry) => void;
}

/** The state of the one menu that a list of reviews shares. */
export function useReviewSelection(): ReviewSelection {
  const [review, setReview] = useState<ReviewEntry | null>(null);
  const menu = useDisclosure();

  function openMenu(selectedReview: ReviewEntry): void {
    setReview(selectedReview);
    menu.onOpen();
  }

  return { review, menu, openMenu };
}
