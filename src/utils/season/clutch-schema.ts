import { z } from "zod";

import {
  MAX_EGG_COUNT,
  MAX_INCUBATION_DAYS,
  MAX_INCUBATION_TEMP_C,
  MIN_EGG_COUNT,
  MIN_INCUBATION_DAYS,
  MIN_INCUBATION_TEMP_C,
} from "@/constants/clutch-limits";
import { t } from "@/i18n";
import type { ClutchValues } from "@/utils/breeding/record-types";
import type { IsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";
import { formatTypedDecimal, parseTypedDecimal } from "@/utils/typed-decimal";
import { convertFromCelsius, convertToCelsius, formatTemperature, type TemperatureUnit } from "@/utils/units";

export interface ClutchFormValues extends Pick<ClutchValues, "pairingId" | "laidOn" | "eggCount"> {
  /** As typed, in the user's temperature unit. */
  temperature: string;
  incubationDays: string;
}

interface ClutchSchemaContext {
  currentDate: IsoDate;
  temperatureUnit: TemperatureUnit;
  hasPairing: (pairingId: string) => boolean;
  /** One for each hatched egg of the edited clutch. */
  hatchDates: readonly IsoDate[];
}

/** Returns °C, or null unless `text` is a temperature within the limits. Two decimals preserve a tenth of a °F. */
export function parseIncubationTemperature(text: string, unit: TemperatureUnit): number | null {
  const decimal = parseTypedDecimal(text);
  if (decimal === null) return null;
  const celsius = Number(convertToCelsius(Number(decimal), unit).toFixed(2));
  return celsius >= MIN_INCUBATION_TEMP_C && celsius <= MAX_INCUBATION_TEMP_C ? celsius : null;
}

export function formatTemperatureInput(celsius: number | null, unit: TemperatureUnit): string {
  return celsius === null ? "" : formatTypedDecimal(convertFromCelsius(celsius, unit).toFixed(1));
}

/** Returns null unless `text` is a whole number of days within the limits. */
export function parseIncubationDays(text: string): number | null {
  const days = Number(text);
  return Number.isInteger(days) && days >= MIN_INCUBATION_DAYS && days <= MAX_INCUBATION_DAYS ? days : null;
}

/** `formValues` must be valid. */
export function convertClutchFormValues(formValues: ClutchFormValues, unit: TemperatureUnit): ClutchValues {
  const { temperature, incubationDays, ...values } = formValues;
  return {
    ...values,
    incubationTempC: parseIncubationTemperature(temperature, unit),
    incubationDays: Number(incubationDays),
  };
}

function createTemperatureSchema(unit: TemperatureUnit): z.ZodString {
  const message = t("season.clutch.validation.temperature", {
    min: formatTemperature(MIN_INCUBATION_TEMP_C, unit),
    max: formatTemperature(MAX_INCUBATION_TEMP_C, unit),
  });
  return z
    .string()
    .trim()
    .refine((text) => text === "" || parseIncubationTemperature(text, unit) !== null, message);
}

export function createClutchSchema({
  currentDate,
  temperatureUnit,
  hasPairing,
  hatchDates,
}: ClutchSchemaContext): z.ZodType<ClutchValues, ClutchFormValues> {
  const [firstHatchDate = currentDate] = [...hatchDates].sort();
  const afterHatchMessage = t("season.clutch.validation.afterHatch", { date: formatDate(firstHatchDate) });
  const belowHatchedMessage = t("season.clutch.validation.belowHatched", { count: hatchDates.length });
  const daysMessage = t("season.clutch.validation.days", { min: MIN_INCUBATION_DAYS, max: MAX_INCUBATION_DAYS });

  return z
    .object({
      pairingId: z.string().refine(hasPairing, t("season.clutch.validation.pairing")),
      laidOn: z.iso
        .date()
        .refine((date) => date <= currentDate, t("season.clutch.validation.futureDate"))
        .refine((date) => date <= firstHatchDate, afterHatchMessage),
      eggCount: z.int().min(MIN_EGG_COUNT).max(MAX_EGG_COUNT).min(hatchDates.length, belowHatchedMessage),
      temperature: createTemperatureSchema(temperatureUnit),
      incubationDays: z.string().refine((text) => parseIncubationDays(text) !== null, daysMessage),
    })
    .transform((values) => convertClutchFormValues(values, temperatureUnit));
}
