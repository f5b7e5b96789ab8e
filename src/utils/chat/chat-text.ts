import type { UserSummary } from "@/api/schema";
import { t } from "@/i18n";
import { formatIsoDate, type IsoDate } from "@/utils/calendar-date";
import { formatRelativeDay } from "@/utils/date-text";
import { deviceLocale } from "@/utils/locale";

export function getPeerName(peer: UserSummary | null): string {
  return peer?.name ?? t("common.formerMember");
}

export function formatMessageTime(time: Date): string {
  return time.toLocaleTimeString(deviceLocale.languageTag, { hour: "numeric", minute: "2-digit" });
}

/** Returns the time of day if `time` is on `currentDate`, and its day otherwise. */
export function formatChatTime(time: Date, currentDate: IsoDate): string {
  const date = formatIsoDate(time);
  return date === currentDate ? formatMessageTime(time) : formatRelativeDay(date, currentDate);
}
