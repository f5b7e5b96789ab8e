import { router } from "expo-router";
import { useState } from "react";
import { useWatch, type Control } from "react-hook-form";

import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useConfirmPairingWarnings } from "@/hooks/genetics/use-confirm-pairing-warnings";
import { useSelectedSeason } from "@/hooks/season/use-selected-season";
import { useCurrentDate } from "@/hooks/use-current-date";
import type { LocalAnimal, PairingValues } from "@/utils/breeding/record-types";
import { getCalendarYear, type IsoDate } from "@/utils/calendar-date";
import { pickChangedFields } from "@/utils/changed-fields";
import { navigateBack } from "@/utils/navigation";
import { createPairingSchema } from "@/utils/season/pairing-schema";
import type { LinkedPairing, ParentSex } from "@/utils/season/season-index";

/** `pairing` is the one to edit. A new pairing starts with the partners `maleId` and `femaleId`. */
export interface PairingFormTarget {
  pairing?: LinkedPairing;
  maleId?: string;
  femaleId?: string;
}

export type PairingFormControl = Control<PairingValues, unknown, PairingValues>;
type PairingForm = EditorForm<PairingValues> & Record<ParentSex, LocalAnimal | undefined>;

function getInitialValues({ pairing, maleId = "", femaleId = "" }: PairingFormTarget, today: IsoDate): PairingValues {
  if (!pairing) return { maleId, femaleId, season: getCalendarYear(today), pairedOn: today, notes: "" };
  const { season, pairedOn, notes } = pairing;
  return { maleId: pairing.maleId, femaleId: pairing.femaleId, season, pairedOn, notes };
}

export function usePairingForm(target: PairingFormTarget): PairingForm {
  const { pairing } = target;
  const { animals } = useBreedingRecords();
  const { insertPairing, updatePairing } = useRecordActions();
  const { selectSeason } = useSelectedSeason();
  const confirmPairingWarnings = useConfirmPairingWarnings();
  const [initialValues] = useState(getInitialValues(target, useCurrentDate()));

  async function savePairing(values: PairingValues): Promise<string> {
    selectSeason(values.season);
    if (!pairing) return insertPairing(values);
    updatePairing(pairing.id, pickChangedFields(initialValues, values));
    return pairing.id;
  }

  const editor = useEditorForm({
    draftName: pairing ? `pairing/${pairing.id}` : `pairing/new/${initialValues.maleId}/${initialValues.femaleId}`,
    schema: createPairingSchema(animals, pairing),
    defaultValues: initialValues,
    saveValues: savePairing,
    navigateAfterSave: (pairingId) => (pairing ? navigateBack() : router.replace(`/pairings/${pairingId}`)),
  });
  const [maleId, femaleId] = useWatch({ control: editor.form.control, name: ["maleId", "femaleId"] });
  const male = animals.get(maleId);
  const female = animals.get(femaleId);

  async function submitAfterWarnings(): Promise<void> {
    const isNewPair = maleId !== pairing?.maleId || femaleId !== pairing.femaleId;
    if (isNewPair && male && female && !(await confirmPairingWarnings(male, female))) return;
    editor.submitForm();
  }

  return { ...editor, male, female, submitForm: () => void submitAfterWarnings() };
}
