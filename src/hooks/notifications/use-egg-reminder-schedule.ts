import { useEffect } from "react";

import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useTogglesQuery } from "@/hooks/notifications/use-notification-toggles";
import { usePushPermission } from "@/hooks/notifications/use-push-permission";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useServices } from "@/hooks/use-services";
import { replaceEggReminders } from "@/state/notifications/egg-reminder-schedule";
import { planEggReminders } from "@/utils/notifications/egg-reminders";

/** Keeps the device's scheduled reminders equal to the incubating eggs, including edits that are not synced yet. */
export function useEggReminderSchedule(): void {
  const { push } = useServices();
  const { id: userId, isBreeder, timeZone } = useAccount();
  // Debounced, because a save and its sync change the records three times.
  const records = useDebouncedValue(useBreedingRecords());
  const isToggleOn = useTogglesQuery().data?.eggs;
  const permission = usePushPermission();
  const currentDate = useCurrentDate();

  // A new `currentDate` frees room under the cap, and a new `timeZone` moves 09:00.
  useEffect(() => {
    if (isToggleOn === undefined || permission === undefined) return;
    const isEnabled = isBreeder && isToggleOn && permission === "granted";
    void replaceEggReminders(push, userId, isEnabled ? planEggReminders(records, new Date()) : []);
  }, [push, userId, isBreeder, records, isToggleOn, permission, currentDate, timeZone]);
}
