import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { joinWithDots } from "@/utils/join-text";
import type { LinkedClutch } from "@/utils/season/season-index";
import { formatClutchName, formatSeasonDate } from "@/utils/season/season-text";
import { formatTemperature } from "@/utils/units";

/** Returns "Clutch 5 · laid Oct 24 · 27.5 °C". */
export function useClutchCaption(clutch: LinkedClutch, { hasName = true } = {}): string {
  const currentDate = useCurrentDate();
  const temperatureUnit = usePreferencesStore((state) => state.temperatureUnit);
  return joinWithDots(
    hasName && formatClutchName(clutch),
    t(hasName ? "season.clutch.lowercaseLaidDate" : "season.clutch.laidDate", {
      date: formatSeasonDate(clutch.laidOn, currentDate),
    }),
    clutch.incubationTempC !== null && formatTemperature(clutch.incubationTempC, temperatureUnit),
  );
}
