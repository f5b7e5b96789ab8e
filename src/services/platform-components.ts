import type { Photo } from "@/api/schema";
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

export interface AreaMapPin {
  id: string;
  name: string;
  photo: Photo | null;
  lat: number;
  lng: number;
}

/** A map that fills its parent and frames a circle around `center`. */
export interface AreaMapProps {
  center: { lat: number; lng: number };
  radiusKm: number;
  pins: AreaMapPin[];
  selectedPinId: string | null;
  /** Receives several pins if the pressed marker stands for pins that would overlap. */
  onPressPins: (pins: AreaMapPin[]) => void;
  /** The heights that other views cover. The circle and the map's attribution stay between them. */
  insets: { top: number; bottom: number };
}
