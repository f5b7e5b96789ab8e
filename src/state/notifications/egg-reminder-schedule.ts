import { subDays } from "date-fns/subDays";

import type { InboxEntry } from "@/api/schema";
import type { Push } from "@/services/push";
import { defineUserStore } from "@/state/user-store";
import { getEggReminderKey, type EggReminder } from "@/utils/notifications/egg-reminders";
import { describeEggReminder } from "@/utils/notifications/notification-content";

/** Longer than the server can be late with a reminder. */
const RETENTION_DAYS = 30;

/** The reminders that this device has scheduled or already shown. `time` is in milliseconds since the epoch. */
const getScheduleStore = defineUserStore<{ alerts: { key: string; time: number }[] }>("egg-reminders", { alerts: [] });

let lastReplacement: Promise<unknown> = Promise.resolve();

async function writeSchedule(push: Push, userId: string, reminders: EggReminder[]): Promise<void> {
  const now = Date.now();
  const oldestTime = subDays(now, RETENTION_DAYS).getTime();
  await push.cancelScheduled();
  getScheduleStore(userId).setState(({ alerts }) => ({
    alerts: alerts.filter(({ time }) => time > oldestTime && time <= now),
  }));
  for (const reminder of reminders) {
    const { clutchId, eggId, parentNames, alertTime } = reminder;
    await push.schedule(eggId, alertTime, describeEggReminder(reminder, parentNames, alertTime));
    const alert = { key: getEggReminderKey(clutchId, reminder), time: alertTime.getTime() };
    getScheduleStore(userId).setState(({ alerts }) => ({ alerts: [...alerts, alert] }));
  }
}

/** Replaces the device's pending reminders with `reminders`. */
export async function replaceEggReminders(push: Push, userId: string, reminders: EggReminder[]): Promise<void> {
  // One at a time: an earlier replacement would otherwise schedule reminders after a later one has cancelled them.
  // A failure leaves its reminders unrecorded, so the server's pushes alert the user instead.
  lastReplacement = lastReplacement.then(() => Promise.allSettled([writeSchedule(push, userId, reminders)]));
  await lastReplacement;
}

/** Returns whether `entry` repeats an egg reminder that this device alerts by itself. */
export function isScheduledOnDevice(userId: string, { subjectId, eggReminder }: InboxEntry): boolean {
  if (!eggReminder) return false;
  const key = getEggReminderKey(subjectId, eggReminder);
  return getScheduleStore(userId)
    .getState()
    .alerts.some((alert) => alert.key === key);
}
