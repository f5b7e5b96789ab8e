import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useSelectedSeason } from "@/hooks/season/use-selected-season";
import { summarizeSeason, type SeasonSummary } from "@/utils/season/season-summary";

/** Returns the records of the selected season. */
export function useSeasonSummary(): SeasonSummary {
  return summarizeSeason(useSeasonIndex(), useSelectedSeason().season);
}
