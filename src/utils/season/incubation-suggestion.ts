import type { IncubationRange } from "@/api/schema";
import { MAX_INCUBATION_DAYS, MIN_INCUBATION_DAYS } from "@/constants/clutch-limits";
import { countDaysBetween } from "@/utils/calendar-date";
import type { LinkedPairing } from "@/utils/season/season-index";

export type IncubationSuggestion =
  | { source: "history"; days: number; averageDays: number }
  | { source: "temperatureRange" | "speciesRange"; days: number; minDays: number; maxDays: number };

export function clampIncubationDays(days: number): number {
  return Math.min(MAX_INCUBATION_DAYS, Math.max(MIN_INCUBATION_DAYS, Math.round(days)));
}

/** Where ranges overlap, the warmest has the shortest incubation, and an early reminder is better than a late one. */
function findRange(ranges: readonly IncubationRange[], temperatureC: number | null): IncubationRange | undefined {
  const matchingRanges = ranges.filter(({ minTempC, maxTempC }) => {
    if (temperatureC === null || minTempC === null || maxTempC === null) return false;
    return minTempC <= temperatureC && temperatureC <= maxTempC;
  });
  const [shortestRange] = matchingRanges.sort((first, second) => first.minDays - second.minDays);
  return shortestRange ?? ranges.find((range) => range.minTempC === null);
}

/** Returns the days that each hatched egg of one male and female took, in any season. */
export function listIncubationDurations(
  pairings: readonly LinkedPairing[],
  pair: Pick<LinkedPairing, "maleId" | "femaleId">,
): number[] {
  return pairings
    .filter(({ maleId, femaleId }) => maleId === pair.maleId && femaleId === pair.femaleId)
    .flatMap((pairing) => pairing.clutches)
    .flatMap((clutch) => clutch.eggs)
    .flatMap((egg) => (egg.hatchedOn ? countDaysBetween(egg.clutch.laidOn, egg.hatchedOn) : []));
}

/** The pair's `pastDurations` take precedence over the catalogue's `ranges`. */
export function suggestIncubationDays(
  pastDurations: readonly number[],
  ranges: readonly IncubationRange[],
  temperatureC: number | null,
): IncubationSuggestion | null {
  if (pastDurations.length > 0) {
    const averageDays = Math.round(pastDurations.reduce((sum, days) => sum + days) / pastDurations.length);
    return { source: "history", days: clampIncubationDays(averageDays), averageDays };
  }

  const range = findRange(ranges, temperatureC);
  if (!range) return null;
  const { minDays, maxDays } = range;
  const source = range.minTempC === null ? "speciesRange" : "temperatureRange";
  return { source, days: clampIncubationDays((minDays + maxDays) / 2), minDays, maxDays };
}
