import type { LocalAnimal } from "@/utils/breeding/record-types";
import type { IsoDate } from "@/utils/calendar-date";
import { compareStrings } from "@/utils/compare-strings";
import { countEggs, type EggCounts } from "@/utils/season/egg-counts";
import { getHatchCountdown } from "@/utils/season/hatch-countdown";
import {
  type IncubatingClutch,
  type LinkedClutch,
  type LinkedPairing,
  type SeasonIndex,
} from "@/utils/season/season-index";

export interface SeasonSummary {
  season: number;
  pairings: LinkedPairing[];
  /** Latest lay date first. */
  clutches: LinkedClutch[];
  eggCounts: EggCounts;
}

/** The incubating eggs of every season. */
export interface TraySummary {
  incubatingCount: number;
  overdueCount: number;
  /** An overdue clutch is next only if no other is incubating. */
  nextClutch: IncubatingClutch | undefined;
}

/** Returns the latest season that has begun and has a pairing: a season's eggs still hatch in the following January. */
export function getDefaultSeason(pairings: readonly { season: number }[], currentYear: number): number {
  const begunSeasons = new Set(pairings.map(({ season }) => season).filter((season) => season <= currentYear));
  return begunSeasons.size > 0 ? Math.max(...begunSeasons) : currentYear;
}

export function summarizeSeason(index: SeasonIndex, season: number): SeasonSummary {
  const clutches = index.clutches.filter((clutch) => clutch.pairing.season === season);
  return {
    season,
    pairings: index.pairings.filter((pairing) => pairing.season === season),
    clutches,
    eggCounts: countEggs(clutches),
  };
}

export function summarizeTray({ incubatingClutches }: SeasonIndex, currentDate: IsoDate): TraySummary {
  // The clutches are sorted by expected hatch, so the overdue ones come first.
  const nextIndex = incubatingClutches.findIndex(
    (clutch) => getHatchCountdown(clutch.expectedHatch, currentDate).phase !== "overdue",
  );
  const overdueClutches = nextIndex === -1 ? incubatingClutches : incubatingClutches.slice(0, nextIndex);
  return {
    incubatingCount: countEggs(incubatingClutches).incubating,
    overdueCount: countEggs(overdueClutches).incubating,
    nextClutch: incubatingClutches[nextIndex] ?? overdueClutches[0],
  };
}

export function listLatestHatchlings(clutches: readonly LinkedClutch[]): LocalAnimal[] {
  return clutches
    .flatMap((clutch) => clutch.eggs)
    .flatMap((egg) => egg.hatchling ?? [])
    .sort((first, second) => compareStrings(second.hatchDate ?? "", first.hatchDate ?? ""));
}
