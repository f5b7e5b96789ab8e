import { t } from "@/i18n";
import { formatDistance, type DistanceUnit } from "@/utils/units";

/** Returns "Portland" for "Portland, Oregon". */
export function shortenCityName(city: string): string {
  return city.replace(/,.*/, "");
}

/** A radius is chosen in km. Beside distances in miles it names both: "25 km (16 mi)". */
export function formatRadius(radiusKm: number, unit: DistanceUnit): string {
  const kilometers = formatDistance(radiusKm, "km");
  return unit === "km" ? kilometers : `${kilometers} (${formatDistance(radiusKm, unit)})`;
}

/** `loadedCount` is a lower bound while `hasNextPage`: "24+ near Portland". */
export function formatNearbyTitle(city: string | null, loadedCount: number, hasNextPage: boolean): string {
  const origin = city === null ? t("nearby.you") : shortenCityName(city);
  if (loadedCount === 0) return t("nearby.near", { origin });
  return t(hasNextPage ? "nearby.minCountNear" : "nearby.countNear", { count: loadedCount, origin });
}
