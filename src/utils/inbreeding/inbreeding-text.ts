import type { InbreedingResult } from "@/api/schema";
import { t } from "@/i18n";
import type { AnimalPair } from "@/utils/inbreeding/kinship";
import { formatNumber } from "@/utils/number-text";

/** Significant digits, so that the smallest share, 0.0122%, does not round to zero. */
const COEFFICIENT_PRECISION = { maximumSignificantDigits: 3 };

export function formatCoefficient(coefficient: number): string {
  return t("inbreeding.formula", { value: formatNumber(coefficient, COEFFICIENT_PRECISION) });
}

export function formatCoefficientPercentage(coefficient: number): string {
  return formatNumber(coefficient, { style: "percent", ...COEFFICIENT_PRECISION });
}

/** Returns "2 and 3 generations from Birch" for the ascending `depths`. */
export function formatDepths(depths: readonly number[], name: string): string {
  const lastDepth = Math.max(...depths);
  const earlierDepths = depths.slice(0, -1).join(", ");
  const depthList = earlierDepths ? t("inbreeding.depthList", { earlierDepths, lastDepth }) : String(lastDepth);
  return t("inbreeding.depths", { count: lastDepth, depths: depthList, name });
}

export function describeCoverage(result: InbreedingResult, { first, second }: AnimalPair): string {
  const { firstGenerationCount: firstCount, secondGenerationCount: secondCount } = result;
  return t(firstCount === secondCount ? "inbreeding.coverage.equal" : "inbreeding.coverage.unequal", {
    firstCount,
    secondCount,
    maxCount: result.maxGenerationCount,
    firstName: first.name,
    secondName: second.name,
  });
}
