import { formatNumber } from "@/utils/number-text";

export type DistanceUnit = "km" | "mi";
export type TemperatureUnit = "celsius" | "fahrenheit";

const KM_PER_MILE = 1.609344;

export const temperatureSymbols: Record<TemperatureUnit, string> = { celsius: "°C", fahrenheit: "°F" };

/** Rounds to whole units, because coordinates are only accurate to about 1 km. */
export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  const distance = unit === "mi" ? distanceKm / KM_PER_MILE : distanceKm;
  return distance < 1 ? `<1 ${unit}` : `${formatNumber(Math.round(distance))} ${unit}`;
}

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === "fahrenheit" ? celsius * 1.8 + 32 : celsius;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === "fahrenheit" ? (temperature - 32) / 1.8 : temperature;
}

export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
  return `${formatNumber(convertFromCelsius(celsius, unit), { maximumFractionDigits: 1 })} ${temperatureSymbols[unit]}`;
}
