import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { getSeasonIndex, type SeasonIndex } from "@/utils/season/season-index";

export function useSeasonIndex(): SeasonIndex {
  return getSeasonIndex(useBreedingRecords());
}
