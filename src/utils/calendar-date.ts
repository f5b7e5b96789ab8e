import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** `YYYY-MM-DD`: the same day in every time zone. Two such strings compare chronologically. */
export type IsoDate = string;

/** Returns the local day of `date`. */
export function formatIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: "date" });
}

/** Returns the local start of `isoDate`. `new Date(isoDate)` would return the UTC start. */
export function parseIsoDate(isoDate: IsoDate): Date {
  return parseISO(isoDate);
}

export function getCalendarYear(isoDate: IsoDate): number {
  return parseIsoDate(isoDate).getFullYear();
}

export function addDaysToIsoDate(isoDate: IsoDate, dayCount: number): IsoDate {
  return formatIsoDate(addDays(parseIsoDate(isoDate), dayCount));
}

/** Negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseIsoDate(endDate), parseIsoDate(startDate));
}

/** Whole calendar months. An animal hatched on January 31 is one month old on the last day of February. */
export function calculateAgeMonths(hatchDate: IsoDate, referenceDate: IsoDate): number {
  const monthCount = differenceInCalendarMonths(parseIsoDate(referenceDate), parseIsoDate(hatchDate));
  const anniversary = formatIsoDate(addMonths(parseIsoDate(hatchDate), monthCount));
  return Math.max(0, anniversary <= referenceDate ? monthCount : monthCount - 1);
}
