import { t } from "@/i18n";
import { calculateAgeMonths, type IsoDate } from "@/utils/calendar-date";
import { parseMorph } from "@/utils/morph-notation";

/** Returns the visual traits, which is what a listing is called: "Lilly White Harlequin". */
export function formatMorphTitle(morphs: readonly string[]): string {
  return morphs.filter((morph) => !parseMorph(morph).isHet).join(" ") || t("catalog.normalMorph");
}

export function formatAge(hatchDate: IsoDate | null, currentDate: IsoDate, length: "short" | "long"): string {
  if (hatchDate === null) return t("catalog.age.unknown");
  return t(`catalog.age.${length}`, { count: calculateAgeMonths(hatchDate, currentDate) });
}
