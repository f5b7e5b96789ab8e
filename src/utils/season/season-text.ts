import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { countDaysBetween, type IsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";
import { formatHatchCountdown, getHatchCountdown } from "@/utils/season/hatch-countdown";
import type { LinkedClutch, LinkedEgg, LinkedPairing } from "@/utils/season/season-index";

/** Within half a year of today, a month and a day name only one date. */
const MAX_YEARLESS_DISTANCE_DAYS = 180;
const DELETED_PARENT_INITIAL = "X";

export function formatSeasonDate(date: IsoDate, currentDate: IsoDate): string {
  const distanceDays = Math.abs(countDaysBetween(currentDate, date));
  return formatDate(date, distanceDays > MAX_YEARLESS_DISTANCE_DAYS ? "medium" : "short");
}

export function formatParentName(parent: LocalAnimal | undefined): string {
  return parent?.name ?? t("breeding.deletedAnimal");
}

export function formatPairName({ male, female }: LinkedPairing): string {
  return t("season.pairName", { male: formatParentName(male), female: formatParentName(female) });
}

export function formatClutchName({ position }: LinkedClutch): string {
  return t("season.clutch.name", { position });
}

export function formatEggName({ index }: LinkedEgg): string {
  return t("season.egg.name", { index });
}

export function formatEggStatus({ status, expectedHatch, hatchedOn, clutch }: LinkedEgg, currentDate: IsoDate): string {
  if (hatchedOn) {
    const elapsedDays = countDaysBetween(clutch.laidOn, hatchedOn);
    return t("season.egg.hatchedOn", { date: formatSeasonDate(hatchedOn, currentDate), elapsedDays });
  }
  const statusText = t(`season.egg.status.${status}`);
  if (status !== "incubating") return statusText;
  const countdown = getHatchCountdown(expectedHatch, currentDate);
  return joinWithDots(countdown.phase !== "overdue" && statusText, formatHatchCountdown(countdown));
}

function getParentInitial(parent: LocalAnimal | undefined): string {
  // Destructuring reads a whole code point, where an index would split an emoji.
  const [initial = DELETED_PARENT_INITIAL] = parent?.name ?? "";
  return initial.toUpperCase();
}

/** Returns "26-AP-5-1": the season, the parents' initials, the clutch and the egg. */
export function formatHatchlingName({ clutch, index }: LinkedEgg): string {
  const { season, male, female } = clutch.pairing;
  const initials = getParentInitial(male) + getParentInitial(female);
  return [String(season).slice(-2), initials, clutch.position, index].join("-");
}
