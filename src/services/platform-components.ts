import type { IsoDate } from "@/utils/calendar-date";

/** The route files in `src/app/(tabs)/`. */
export type TabName = "index" | "today" | "lounge" | "breeding" | "me";

export interface TabNavigatorProps {
  tabs: { name: TabName; label: string; isHidden?: boolean }[];
}

/** A compact control that shows `value` and opens a calendar. */
export interface DatePickerProps {
  label: string;
  value: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onChange: (value: IsoDate) => void;
}

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}
