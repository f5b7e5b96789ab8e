import { formatHatchCountdown, getHatchCountdown } from "@/utils/season/hatch-countdown";

describe("an egg expected on 2025-06-30", () => {
  it.each([
    ["2025-06-22", "distant"],
    ["2025-06-23", "soon"],
    ["2025-06-30", "due"],
    ["2025-07-14", "due"],
    ["2025-07-15", "overdue"],
  ])("on %s is in the phase %s", (currentDate, expectedPhase) => {
    expect(getHatchCountdown("2025-06-30", currentDate).phase).toBe(expectedPhase);
  });

  it.each([
    ["2025-06-27", "In 3 days"],
    ["2025-06-29", "Tomorrow"],
    ["2025-06-30", "Due today"],
    ["2025-07-01", "Due yesterday"],
    ["2025-07-14", "Due 14 days ago"],
    ["2025-07-15", "Overdue · 15 days"],
  ])("on %s reads %j", (currentDate, expectedText) => {
    expect(formatHatchCountdown(getHatchCountdown("2025-06-30", currentDate))).toBe(expectedText);
  });
});

it("counts calendar days across a daylight saving change", () => {
  expect(getHatchCountdown("2025-03-10", "2025-03-08").remainingDays).toBe(2);
});
