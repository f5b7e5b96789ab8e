import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useValueWhileFocused } from "@/hooks/use-value-while-focused";
import { getSeasonIndex, type SeasonIndex } from "@/utils/season/season-index";

export function useSeasonIndex(): SeasonIndex {
  return getSeasonIndex(useValueWhileFocused(useBreedingRecords()));
}
