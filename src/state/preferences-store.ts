import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { AppearancePreference } from "@/services/types";
import { deviceStorage } from "@/state/storage";
import { deviceLocale } from "@/utils/locale";
import type { DistanceUnit, TemperatureUnit } from "@/utils/units";

interface Preferences {
  appearance: AppearancePreference;
  distanceUnit: DistanceUnit;
  temperatureUnit: TemperatureUnit;
}

const defaultPreferences: Preferences = {
  appearance: "system",
  distanceUnit: deviceLocale.measurementSystem === "us" || deviceLocale.measurementSystem === "uk" ? "mi" : "km",
  temperatureUnit: deviceLocale.temperatureUnit ?? "celsius",
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => defaultPreferences, {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
  }),
);
