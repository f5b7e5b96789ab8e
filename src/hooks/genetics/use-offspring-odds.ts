import { useMemo } from "react";

import { useSpecies } from "@/hooks/catalog/use-catalog";
import { calculateOffspringOdds, type OffspringOdds, type OffspringOutcome } from "@/utils/genetics/offspring-odds";
import { listLethalMorphs, type ParentTraits } from "@/utils/genetics/welfare-warnings";

export interface PairOdds extends OffspringOdds {
  isLethal: (outcome: OffspringOutcome) => boolean;
}

/** Returns null unless both parents are known and of one catalogue species. */
export function useOffspringOdds(sire: ParentTraits | undefined, dam: ParentTraits | undefined): PairOdds | null {
  const species = useSpecies(dam?.species);
  return useMemo(() => {
    if (!species || !dam || sire?.species !== species.id) return null;
    const lethalMorphs = listLethalMorphs(species);
    return {
      ...calculateOffspringOdds(species, sire.morphs, dam.morphs),
      isLethal: (outcome) => outcome.morphs.some((morph) => lethalMorphs.includes(morph)),
    };
  }, [species, sire, dam]);
}
