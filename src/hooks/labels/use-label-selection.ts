import { useState } from "react";

import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useSelectedSeason } from "@/hooks/season/use-selected-season";
import { useServices } from "@/hooks/use-services";
import { describeLabels, listSuggestedIds, type LabelKind } from "@/utils/labels/label-subjects";
import type { LabelText } from "@/utils/labels/label-text";
import { toggleItem } from "@/utils/toggle-item";

export type LabelIdsByKind = Record<LabelKind, string[]>;

/** The selection of the current `kind`. That of the other kind is kept. */
export interface LabelSelection {
  kind: LabelKind;
  selectedIds: string[];
  suggestedIds: string[];
  labels: LabelText[];
  setKind: (kind: LabelKind) => void;
  toggleId: (id: string) => void;
  addIds: (ids: string[]) => void;
  clearIds: () => void;
}

export function useLabelSelection(initialIds: LabelIdsByKind): LabelSelection {
  const { apiUrl } = useServices();
  const records = useBreedingRecords();
  const { season } = useSelectedSeason();
  const [kind, setKind] = useState<LabelKind>(initialIds.eggs.length > 0 ? "eggs" : "animals");
  const [idsByKind, setIdsByKind] = useState(initialIds);
  const selectedIds = idsByKind[kind];

  function updateIds(getNextIds: (ids: string[]) => string[]): void {
    setIdsByKind((current) => ({ ...current, [kind]: getNextIds(current[kind]) }));
  }

  return {
    kind,
    selectedIds,
    suggestedIds: listSuggestedIds(records, kind, season),
    // The server that the app calls also serves its links.
    labels: describeLabels(records, selectedIds, apiUrl),
    setKind,
    toggleId: (id) => updateIds((ids) => toggleItem(ids, id)),
    addIds: (addedIds) => updateIds((ids) => [...new Set([...ids, ...addedIds])]),
    clearIds: () => updateIds(() => []),
  };
}
