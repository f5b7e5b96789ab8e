import { formatNearbyTitle, formatRadius } from "@/utils/nearby/nearby-text";

it.each([
  ["km", "25 km"],
  ["mi", "25 km (16 mi)"],
] as const)("formats a radius beside distances in %s as %s", (unit, expected) => {
  expect(formatRadius(25, unit)).toBe(expected);
});

it.each([
  ["3 near Portland", "Portland, Oregon", 3, false],
  ["24+ near Portland", "Portland, Oregon", 24, true],
  ["Near Portland", "Portland, Oregon", 0, false],
  ["3 near you", null, 3, false],
])('formats the title "%s"', (expected, city, loadedCount, hasNextPage) => {
  expect(formatNearbyTitle(city, loadedCount, hasNextPage)).toBe(expected);
});
