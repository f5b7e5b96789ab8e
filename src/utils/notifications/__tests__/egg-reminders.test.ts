import { buildEgg, buildPairWithClutch, buildRecords } from "@/test/factories/records";
import { addDaysToIsoDate } from "@/utils/calendar-date";
import { planEggReminders } from "@/utils/notifications/egg-reminders";

const NOW = new Date("2026-06-15T12:00:00Z");

it("plans two reminders for a clutch, at 09:00 local time", () => {
  expect(planEggReminders(buildRecords(buildPairWithClutch()), NOW)).toMatchObject([
    { alertTime: new Date("2026-06-27T09:00:00-07:00"), eggCount: 2, parentNames: "Atlas × Pearl" },
    { alertTime: new Date("2026-06-30T09:00:00-07:00"), eggCount: 2, parentNames: "Atlas × Pearl" },
  ]);
});

it("keeps 09:00 on the day that daylight saving time ends", () => {
  const reminders = planEggReminders(buildRecords({ eggs: [buildEgg({ expectedHatch: "2026-11-01" })] }), NOW);

  expect(reminders.at(-1)?.alertTime).toEqual(new Date("2026-11-01T09:00:00-08:00"));
});

it("leaves out a reminder whose time has passed", () => {
  const reminders = planEggReminders(buildRecords(buildPairWithClutch()), new Date("2026-06-28T12:00:00Z"));

  expect(reminders.map((reminder) => reminder.leadDays)).toEqual([0]);
});

it.each(["hatched", "infertile", "failed"] as const)("plans nothing for an egg with the status %s", (status) => {
  expect(planEggReminders(buildRecords({ eggs: [buildEgg({ status })] }), NOW)).toEqual([]);
});

it("keeps the 64 soonest reminders", () => {
  const eggs = Array.from({ length: 40 }, (_, index) =>
    buildEgg({ id: `egg-${index}`, expectedHatch: addDaysToIsoDate("2026-07-01", 7 * index) }),
  );

  const reminders = planEggReminders(buildRecords({ eggs: eggs.reverse() }), NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1)?.expectedHatch).toBe("2027-02-03");
});
