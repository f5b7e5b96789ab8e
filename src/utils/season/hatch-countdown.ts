import { t } from "@/i18n";
import { countDaysBetween, type IsoDate } from "@/utils/calendar-date";

const OVERDUE_GRACE_DAYS = 14;
const DUE_SOON_DAYS = 7;

type HatchPhase = "distant" | "soon" | "due" | "overdue";

interface HatchCountdown {
  phase: HatchPhase;
  /** Negative after the expected date. */
  remainingDays: number;
}

function getHatchPhase(remainingDays: number): HatchPhase {
  if (remainingDays > DUE_SOON_DAYS) return "distant";
  if (remainingDays > 0) return "soon";
  return remainingDays < -OVERDUE_GRACE_DAYS ? "overdue" : "due";
}

/** The one definition of "overdue" for every screen. */
export function getHatchCountdown(expectedHatch: IsoDate, currentDate: IsoDate): HatchCountdown {
  const remainingDays = countDaysBetween(currentDate, expectedHatch);
  return { phase: getHatchPhase(remainingDays), remainingDays };
}

export function formatHatchCountdown({ phase, remainingDays }: HatchCountdown): string {
  if (phase === "overdue") return t("season.countdown.overdue", { count: -remainingDays });
  if (phase === "due") return t("season.countdown.due", { count: Math.abs(remainingDays) });
  return t("season.countdown.upcoming", { count: remainingDays });
}
