import { differenceInHours } from "date-fns/differenceInHours";
import { differenceInMinutes } from "date-fns/differenceInMinutes";

import { t } from "@/i18n";
import { countDaysBetween, formatIsoDate, type IsoDate } from "@/utils/calendar-date";
import { deviceLocale } from "@/utils/locale";

import { getCalendarYear } from "./calendar-date";

function createDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  // A format keeps the time zone of its creation. UTC keeps the day the same after the device changes zone.
  return new Intl.DateTimeFormat(deviceLocale.languageTag, { ...options, timeZone: "UTC" });
}

const dateFormats = {
  /** Nov 2 */
  short: createDateFormat({ month: "short", day: "numeric" }),
  /** Nov 2, 2025 */
  medium: createDateFormat({ year: "numeric", month: "short", day: "numeric" }),
  /** November 2, 2025 */
  long: createDateFormat({ year: "numeric", month: "long", day: "numeric" }),
  /** Sunday, November 2 */
  weekday: createDateFormat({ weekday: "long", month: "long", day: "numeric" }),
};

export function formatDate(isoDate: IsoDate, style: keyof typeof dateFormats = "medium"): string {
  return dateFormats[style].format(new Date(isoDate));
}

/** Returns "Today", "Yesterday", or the date, with its year if that differs from the year of `currentDate`. */
export function formatRelativeDay(isoDate: IsoDate, currentDate: IsoDate): string {
  const elapsedDays = countDaysBetween(isoDate, currentDate);
  if (elapsedDays === 0) return t("common.time.today");
  if (elapsedDays === 1) return t("common.time.yesterday");
  const isCurrentYear = getCalendarYear(isoDate) === getCalendarYear(currentDate);
  return formatDate(isoDate, isCurrentYear ? "short" : "medium");
}

/** Returns "Just now", "5 min ago" or "2 h ago" for the ISO `timestamp`, and its day after 24 hours. */
export function formatTimeAgo(timestamp: string, now: Date = new Date()): string {
  const date = new Date(timestamp);
  const elapsedMinutes = differenceInMinutes(now, date);
  const elapsedHours = differenceInHours(now, date);
  if (elapsedMinutes < 1) return t("common.time.now");
  if (elapsedHours < 1) return t("common.time.minutesAgo", { count: elapsedMinutes });
  if (elapsedHours < 24) return t("common.time.hoursAgo", { count: elapsedHours });
  return formatRelativeDay(formatIsoDate(date), formatIsoDate(now));
}
