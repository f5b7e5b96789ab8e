import type { EggReminderDetails, InboxEntry, NotificationKind } from "@/api/schema";
import { t } from "@/i18n";
import { countDaysBetween, formatIsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";
import type { RoutePath } from "@/utils/navigation";

/** What a push and an inbox row show. */
export interface NotificationContent {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: RoutePath;
}

const EGG_TRAY_PATH = "/eggs";

function getSubjectPath({ kind, actor, subjectId, parentId }: InboxEntry, ownSlug: string): RoutePath {
  const pathsByKind: Record<NotificationKind, RoutePath> = {
    chat: `/chats/${actor?.id}`,
    review: `/b/${ownSlug}/reviews`,
    lounge_comment: `/posts/${parentId}`,
    egg_reminder: EGG_TRAY_PATH,
    daily_story: `/stories/${subjectId}`,
    saved_search: `/l/${subjectId}`,
  };
  return pathsByKind[kind];
}

function formatDueEggs(eggCount: number, remainingDays: number): string {
  const eggs = t("notifications.eggs.count", { count: eggCount });
  if (remainingDays === 0) return t("notifications.eggs.dueToday", { eggs });
  if (remainingDays > 0) return t("notifications.eggs.dueLater", { eggs, count: remainingDays });
  return t("notifications.eggs.dueEarlier", { eggs, count: -remainingDays });
}

/** The title counts the days from `alertTime`, so it is also true of a reminder that is sent late. */
export function describeEggReminder(
  details: EggReminderDetails,
  parentNames: string,
  alertTime: Date,
): NotificationContent {
  const { expectedHatch, eggCount } = details;
  return {
    title: formatDueEggs(eggCount, countDaysBetween(formatIsoDate(alertTime), expectedHatch)),
    body: joinWithDots(parentNames, t("notifications.eggs.expected", { date: formatDate(expectedHatch, "short") })),
    path: EGG_TRAY_PATH,
  };
}

/** `ownSlug` is the signed-in user's, whose magazine page has the reviews. */
export function describeInboxEntry(entry: InboxEntry, ownSlug: string): NotificationContent {
  if (entry.eggReminder) return describeEggReminder(entry.eggReminder, entry.text, new Date(entry.createdAt));
  return {
    title: t(`notifications.kinds.${entry.kind}`, { name: entry.actor?.name }),
    body: entry.text || t("notifications.sentPhoto"),
    path: getSubjectPath(entry, ownSlug),
  };
}
