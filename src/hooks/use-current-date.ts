import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { createContext, use, useEffect, useState } from "react";
import { AppState } from "react-native";

import { formatIsoDate, type IsoDate } from "@/utils/calendar-date";

export const CurrentDateContext = createContext(formatIsoDate(new Date()));

/** Returns today's local date. */
export function useCurrentDate(): IsoDate {
  return use(CurrentDateContext);
}

/** The value of CurrentDateContext. It is refreshed at midnight, and on resume because timers pause in the background. */
export function useCurrentDateSource(): IsoDate {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshDate = () => setNow(new Date());
    const timer = setTimeout(refreshDate, startOfTomorrow().getTime() - now.getTime());
    const subscription = AppState.addEventListener("change", refreshDate);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);

  return formatIsoDate(now);
}
