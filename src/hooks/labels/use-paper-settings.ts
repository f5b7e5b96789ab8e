import { useState } from "react";
import { useStore } from "zustand";

import { useAccount } from "@/hooks/accounts/use-account";
import { getLabelPaperStore } from "@/state/labels/label-paper-store";
import { PAPERS, type Paper, type PaperId } from "@/utils/labels/papers";

export interface PaperSettings {
  paperId: PaperId;
  paper: Paper;
  /** The number of used labels on the first page. */
  startIndex: number;
  selectPaper: (paperId: PaperId) => void;
  setStartIndex: (startIndex: number) => void;
}

/** The paper is remembered. The start position is not, because Android never reports whether a job was printed. */
export function usePaperSettings(): PaperSettings {
  const store = getLabelPaperStore(useAccount().id);
  const paperId = useStore(store, (state) => state.paperId);
  const [startIndex, setStartIndex] = useState(0);

  function selectPaper(selectedId: PaperId): void {
    if (selectedId !== paperId) setStartIndex(0);
    store.setState({ paperId: selectedId });
  }

  return { paperId, paper: PAPERS[paperId], startIndex, selectPaper, setStartIndex };
}
