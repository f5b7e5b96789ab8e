import { notifyManager } from "@tanstack/react-query";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's test library loads Reanimated and then replaces it with this module, which would load a second copy.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("react-native-maps", () => ({ __esModule: true, default: "MapView", Circle: "Circle", Marker: "Marker" }));
// Under Jest, MMKV keeps its values in memory and never calls Nitro.
jest.mock("react-native-nitro-modules", () => ({}));
// Tests pass the fake Push. Under Jest the real module warns about Expo Go on import.
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [
    {
      languageTag: "en-US",
      regionCode: "US",
      currencyCode: "USD",
      decimalSeparator: ".",
      digitGroupingSeparator: ",",
      measurementSystem: "metric",
      temperatureUnit: "celsius",
    },
  ],
  getCalendars: () => [{ timeZone: "America/Los_Angeles" }],
}));

// Hermes lacks these, so code that needs one must fail here too.
for (const name of ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat"]) {
  Reflect.deleteProperty(Intl, name);
}

// A query's result then renders inside the `act` that caused it.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));
