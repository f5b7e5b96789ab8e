import { useStore } from "zustand";

import { useAccount } from "@/hooks/accounts/use-account";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useCurrentDate } from "@/hooks/use-current-date";
import { getSeasonStore } from "@/state/season/season-store";
import { getCalendarYear } from "@/utils/calendar-date";
import { getDefaultSeason } from "@/utils/season/season-summary";

interface SeasonSelection {
  season: number;
  /** Latest first. */
  availableSeasons: number[];
  selectSeason: (season: number) => void;
}

export function useSelectedSeason(): SeasonSelection {
  const { pairings } = useSeasonIndex();
  const currentYear = getCalendarYear(useCurrentDate());
  const store = getSeasonStore(useAccount().id);
  const defaultSeason = getDefaultSeason(pairings, currentYear);
  const season = useStore(store, (state) => state.season) ?? defaultSeason;
  const seasons = new Set([season, currentYear, ...pairings.map((pairing) => pairing.season)]);

  return {
    season,
    availableSeasons: [...seasons].sort((first, second) => second - first),
    selectSeason: (nextSeason) => store.setState({ season: nextSeason === defaultSeason ? null : nextSeason }),
  };
}
