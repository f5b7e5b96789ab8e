import { addDaysToIsoDate, calculateAgeMonths } from "@/utils/calendar-date";

it.each([
  ["2025-12-01", "2025-12-31", 0],
  ["2025-12-01", "2026-01-01", 1],
  ["2026-01-31", "2026-02-27", 0],
  ["2026-01-31", "2026-02-28", 1],
  ["2024-01-31", "2024-02-28", 0],
  ["2024-02-29", "2025-02-28", 12],
])("gives an animal hatched on %s, on %s, an age of %i months", (hatchDate, referenceDate, expectedAge) => {
  expect(calculateAgeMonths(hatchDate, referenceDate)).toBe(expectedAge);
});

it("adds days across a daylight saving change", () => {
  expect(addDaysToIsoDate("2025-10-15", 60)).toBe("2025-12-14");
});
