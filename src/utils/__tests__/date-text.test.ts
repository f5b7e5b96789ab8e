import { formatDate, formatTimeAgo } from "@/utils/date-text";

it("keeps the day of a calendar date west of UTC", () => {
  expect(formatDate("2025-11-02")).toBe("Nov 2, 2025");
});

it.each([
  ["2026-06-15T19:59:30Z", "Just now"],
  ["2026-06-15T19:55:00Z", "5 min ago"],
  ["2026-06-15T18:00:00Z", "2 h ago"],
  ["2026-06-14T18:00:00Z", "Yesterday"],
  ["2025-06-01T18:00:00Z", "Jun 1, 2025"],
])("formats %s as %s", (timestamp, expectedText) => {
  expect(formatTimeAgo(timestamp, new Date("2026-06-15T20:00:00Z"))).toBe(expectedText);
});
