import { useState } from "react";
import type { Control } from "react-hook-form";

import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { showToast } from "@/state/toast";
import { calculateExpectedHatch } from "@/utils/breeding/clutch-reducer";
import type { ClutchValues } from "@/utils/breeding/record-types";
import type { IsoDate } from "@/utils/calendar-date";
import { pickChangedFields } from "@/utils/changed-fields";
import { formatDate } from "@/utils/date-text";
import { navigateBack } from "@/utils/navigation";
import {
  convertClutchFormValues,
  createClutchSchema,
  formatTemperatureInput,
  type ClutchFormValues,
} from "@/utils/season/clutch-schema";
import type { LinkedClutch, LinkedPairing } from "@/utils/season/season-index";
import type { TemperatureUnit } from "@/utils/units";

import { useSelectedSeason } from "./use-selected-season";

/** The usual clutch of every species in the catalogue. */
const DEFAULT_EGG_COUNT = 2;
const DEFAULT_INCUBATION_DAYS = 60;

/** `clutch` is the one to edit. A new clutch starts with `pairing`. */
export interface ClutchFormTarget {
  clutch?: LinkedClutch;
  pairing?: LinkedPairing;
}

export type ClutchFormControl = Control<ClutchFormValues, unknown, ClutchValues>;

export interface ClutchForm extends EditorForm<ClutchFormValues, ClutchValues> {
  /** For a new clutch, also fills an empty temperature with that of the pairing's latest clutch. */
  selectPairing: (pairing: LinkedPairing) => void;
}

function getLatestTemperature(pairing: LinkedPairing | undefined): number | null {
  return pairing?.clutches[0]?.incubationTempC ?? null;
}

function getInitialValues(
  { clutch, pairing }: ClutchFormTarget,
  today: IsoDate,
  unit: TemperatureUnit,
): ClutchFormValues {
  const { pairingId, laidOn, eggCount, incubationTempC, incubationDays } = clutch ?? {
    pairingId: pairing?.id ?? "",
    laidOn: today,
    eggCount: DEFAULT_EGG_COUNT,
    incubationTempC: getLatestTemperature(pairing),
    incubationDays: DEFAULT_INCUBATION_DAYS,
  };
  const temperature = formatTemperatureInput(incubationTempC, unit);
  return { pairingId, laidOn, eggCount, temperature, incubationDays: String(incubationDays) };
}

export function useClutchForm(target: ClutchFormTarget): ClutchForm {
  const { clutch } = target;
  const currentDate = useCurrentDate();
  const temperatureUnit = usePreferencesStore((state) => state.temperatureUnit);
  const { pairingsById } = useSeasonIndex();
  const { insertClutch, updateClutch } = useRecordActions();
  const { selectSeason } = useSelectedSeason();
  const requestPushPermission = useRequestPushPermission();
  const [initialValues] = useState(() => getInitialValues(target, currentDate, temperatureUnit));

  function addClutch(values: ClutchValues): void {
    insertClutch(values);
    const date = formatDate(calculateExpectedHatch(values));
    showToast({ text: t("season.clutch.added", { count: values.eggCount, date }) });
    void requestPushPermission();
  }

  const editor = useEditorForm({
    draftName: clutch ? `clutch/${clutch.id}` : `clutch/new/${initialValues.pairingId}`,
    schema: createClutchSchema({
      currentDate,
      temperatureUnit,
      hasPairing: (pairingId) => pairingsById.has(pairingId),
      hatchDates: clutch?.eggs.flatMap((egg) => egg.hatchedOn ?? []) ?? [],
    }),
    defaultValues: initialValues,
    saveValues: async (values) => {
      const pairing = pairingsById.get(values.pairingId);
      if (pairing) selectSeason(pairing.season);
      if (!clutch) return addClutch(values);
      updateClutch(clutch.id, pickChangedFields(convertClutchFormValues(initialValues, temperatureUnit), values));
    },
    navigateAfterSave: navigateBack,
  });

  function selectPairing(pairing: LinkedPairing): void {
    const { getValues, setValue } = editor.form;
    setValue("pairingId", pairing.id, { shouldValidate: true });
    if (clutch || getValues("temperature") !== "") return;
    setValue("temperature", formatTemperatureInput(getLatestTemperature(pairing), temperatureUnit));
  }

  return { ...editor, selectPairing };
}
