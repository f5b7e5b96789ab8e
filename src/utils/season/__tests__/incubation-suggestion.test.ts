import { getServerSpecies } from "@/test/factories/server-catalog";
import { suggestIncubationDays } from "@/utils/season/incubation-suggestion";

const crestedRanges = getServerSpecies("crested_gecko").incubationRanges;

it("prefers the rounded average of the pair's hatched eggs to the catalogue", () => {
  expect(suggestIncubationDays([74, 77], crestedRanges, 21)).toEqual({ source: "history", days: 76, averageDays: 76 });
});

it.each([
  [29, 30],
  [30, 30],
  [120, 120],
  [121, 120],
])("limits an average of %i days to %i", (averageDays, expectedDays) => {
  expect(suggestIncubationDays([averageDays], [], null)?.days).toBe(expectedDays);
});

it.each([
  [19.9, undefined],
  [20, 105],
  [22, 80],
  [26, 68],
  [26.1, undefined],
  [null, undefined],
])("suggests for a crested gecko at %s °C: %s days", (temperatureC, expectedDays) => {
  expect(suggestIncubationDays([], crestedRanges, temperatureC)?.days).toBe(expectedDays);
});

it("falls back to the range of the species if no range covers the temperature", () => {
  const suggestion = suggestIncubationDays([], getServerSpecies("leopard_gecko").incubationRanges, 31);

  expect(suggestion).toEqual({ source: "speciesRange", days: 63, minDays: 35, maxDays: 90 });
});

it("limits the suggestion for a tokay gecko to 120 days", () => {
  expect(suggestIncubationDays([], getServerSpecies("tokay_gecko").incubationRanges, null)?.days).toBe(120);
});
