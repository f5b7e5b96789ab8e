import type { StorySummary } from "@/api/schema";
import { t } from "@/i18n";
import { countDaysBetween, formatIsoDate, type IsoDate } from "@/utils/calendar-date";
import { formatDate, formatRelativeDay } from "@/utils/date-text";

const DAYS_PER_WEEK = 7;

export function getPublicationDate({ publishedAt }: StorySummary): IsoDate {
  return formatIsoDate(new Date(publishedAt));
}

export function formatStoryCategory({ kind, featuredBreeder }: StorySummary): string {
  return t(`posts.story.category.${kind === "story" && featuredBreeder ? "breederNews" : kind}`);
}

export function formatReadingTime({ readingMinutes }: StorySummary): string {
  return t("posts.story.readingTime", { count: readingMinutes });
}

/** Returns the heading above `story`, or null if `previousStory` was published on the same local day. */
export function formatDayHeading(
  story: StorySummary,
  previousStory: StorySummary,
  currentDate: IsoDate,
): string | null {
  const date = getPublicationDate(story);
  if (date === getPublicationDate(previousStory)) return null;
  const elapsedDays = countDaysBetween(date, currentDate);
  return elapsedDays > 1 && elapsedDays < DAYS_PER_WEEK
    ? formatDate(date, "weekday")
    : formatRelativeDay(date, currentDate);
}
