import { useWatch } from "react-hook-form";

import { useSpecies } from "@/hooks/catalog/use-catalog";
import type { ClutchFormControl } from "@/hooks/season/use-clutch-form";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { usePreferencesStore } from "@/state/preferences-store";
import { calculateExpectedHatch } from "@/utils/breeding/clutch-reducer";
import type { IsoDate } from "@/utils/calendar-date";
import { parseIncubationDays, parseIncubationTemperature } from "@/utils/season/clutch-schema";
import {
  listIncubationDurations,
  suggestIncubationDays,
  type IncubationSuggestion,
} from "@/utils/season/incubation-suggestion";

interface IncubationForecast {
  /** Null while the typed days are invalid. */
  expectedHatch: IsoDate | null;
  suggestion: IncubationSuggestion | null;
}

/** Follows the clutch editor's values as they are typed. */
export function useIncubationForecast(control: ClutchFormControl): IncubationForecast {
  const { pairings, pairingsById } = useSeasonIndex();
  const temperatureUnit = usePreferencesStore((state) => state.temperatureUnit);
  const [pairingId, laidOn, temperatureText, daysText] = useWatch({
    control,
    name: ["pairingId", "laidOn", "temperature", "incubationDays"],
  });
  const pairing = pairingsById.get(pairingId);
  const species = useSpecies(pairing?.female?.species);
  const incubationDays = parseIncubationDays(daysText);

  return {
    expectedHatch: incubationDays === null ? null : calculateExpectedHatch({ laidOn, incubationDays }),
    suggestion: suggestIncubationDays(
      pairing ? listIncubationDurations(pairings, pairing) : [],
      species?.incubationRanges ?? [],
      parseIncubationTemperature(temperatureText, temperatureUnit),
    ),
  };
}
