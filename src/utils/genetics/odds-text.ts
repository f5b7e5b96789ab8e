import { t } from "@/i18n";
import { formatNumber } from "@/utils/number-text";

export function formatOutcomeMorphs(morphs: readonly string[]): string {
  return morphs.join(", ") || t("catalog.normalMorph");
}

/** Returns "50%", "18.75%" or "0.39%". */
export function formatProbability(probability: number): string {
  const precision = probability < 0.01 ? { maximumSignificantDigits: 2 } : { maximumFractionDigits: 2 };
  return formatNumber(probability, { style: "percent", ...precision });
}
