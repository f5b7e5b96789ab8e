import { getLocales } from "expo-localization";

export const deviceLocale = getLocales()[0];
export const deviceCurrency = deviceLocale.currencyCode ?? "USD";
