import { t } from "@/i18n";
import { formatNumber } from "@/utils/number-text";

export function formatOutcomeMorphs(morphs: readonly string[]): string {
  return morphs.join(", ") || t("catalog.normalMorph");
}

/** Returns "50%", "12.5%" or "0.391%". */
export function formatProbability(probability: number): string {
  return formatNumber(probability, { style: "percent", maximumSignificantDigits: 3 });
}
