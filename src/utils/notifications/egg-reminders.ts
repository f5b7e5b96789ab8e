import { setHours } from "date-fns/setHours";

import type { EggReminderDetails } from "@/api/schema";
import type { BreedingRecords } from "@/utils/breeding/record-types";
import { addDaysToIsoDate, parseIsoDate } from "@/utils/calendar-date";

const LEAD_DAYS = [3, 0];
const REMINDER_HOUR = 9;
/** iOS keeps this many pending notifications for an app. */
const MAX_SCHEDULED_REMINDERS = 64;

export interface EggReminder extends EggReminderDetails {
  clutchId: string;
  /** The first incubating egg of the clutch. */
  eggId: string;
  parentNames: string;
  alertTime: Date;
}

/** Identifies a reminder, whether the device or the server produced it. */
export function getEggReminderKey(clutchId: string, { expectedHatch, leadDays }: EggReminderDetails): string {
  return `${clutchId}/${expectedHatch}/${leadDays}`;
}

type EggGroup = Pick<EggReminder, "clutchId" | "eggId" | "expectedHatch" | "eggCount">;

function groupIncubatingEggs(records: BreedingRecords): EggGroup[] {
  const groupsByKey = new Map<string, EggGroup>();
  for (const { id, clutchId, expectedHatch, status } of records.eggs.values()) {
    if (status !== "incubating") continue;
    const key = `${clutchId}/${expectedHatch}`;
    const group = groupsByKey.get(key) ?? { clutchId, eggId: id, expectedHatch, eggCount: 0 };
    groupsByKey.set(key, { ...group, eggCount: group.eggCount + 1 });
  }
  return [...groupsByKey.values()];
}

/** Returns `Sire × Dam`, without a deleted parent. */
function joinParentNames({ animals, pairings, clutches }: BreedingRecords, clutchId: string): string {
  const clutch = clutches.get(clutchId);
  const pairing = clutch && pairings.get(clutch.pairingId);
  const parentIds = pairing ? [pairing.maleId, pairing.femaleId] : [];
  return parentIds.flatMap((parentId) => animals.get(parentId)?.name ?? []).join(" × ");
}

function buildReminder(records: BreedingRecords, group: EggGroup, leadDays: number): EggReminder {
  const alertTime = setHours(parseIsoDate(addDaysToIsoDate(group.expectedHatch, -leadDays)), REMINDER_HOUR);
  return { ...group, leadDays, alertTime, parentNames: joinParentNames(records, group.clutchId) };
}

/** Returns the reminders after `now`, soonest first: two for each clutch and expected hatch date. */
export function planEggReminders(records: BreedingRecords, now: Date): EggReminder[] {
  return groupIncubatingEggs(records)
    .flatMap((group) => LEAD_DAYS.map((leadDays) => buildReminder(records, group, leadDays)))
    .filter((reminder) => reminder.alertTime > now)
    .sort((first, second) => first.alertTime.getTime() - second.alertTime.getTime())
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
