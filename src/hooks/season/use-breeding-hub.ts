import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useSeasonSummary } from "@/hooks/season/use-season-summary";
import { useCurrentDate } from "@/hooks/use-current-date";
import { getFirstStep, type FirstStep } from "@/utils/season/first-step";
import { summarizeTray, type SeasonSummary, type TraySummary } from "@/utils/season/season-summary";

export interface BreedingHub {
  firstStep: FirstStep | null;
  activeAnimalCount: number;
  seasonSummary: SeasonSummary;
  traySummary: TraySummary;
}

export function useBreedingHub(): BreedingHub {
  const records = useBreedingRecords();
  const index = useSeasonIndex();
  const currentDate = useCurrentDate();
  const { activeCount } = useAnimalLimit();
  const seasonSummary = useSeasonSummary();

  return {
    firstStep: getFirstStep(records),
    activeAnimalCount: activeCount,
    seasonSummary,
    traySummary: summarizeTray(index, currentDate),
  };
}
