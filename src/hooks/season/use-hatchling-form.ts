import { router } from "expo-router";
import { useRef, useState } from "react";
import { z } from "zod";

import type { PhotoDraft } from "@/api/upload-photo";
import { MAX_NAME_LENGTH } from "@/constants/input-limits";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import type { IsoDate } from "@/utils/calendar-date";
import { pickChangedFields } from "@/utils/changed-fields";
import { formatDate } from "@/utils/date-text";
import { navigateBack } from "@/utils/navigation";
import type { LinkedEgg } from "@/utils/season/season-index";
import { createTextSchema } from "@/utils/text-schema";

type NextScreen = "previous" | "label";

interface HatchlingValues extends Pick<LocalAnimal, "name" | "morphs" | "photos"> {
  hatchedOn: IsoDate;
}

interface HatchlingForm extends EditorForm<HatchlingValues> {
  submitAndOpenLabel: () => void;
}

function createHatchlingSchema(laidOn: IsoDate, currentDate: IsoDate): z.ZodType<HatchlingValues, HatchlingValues> {
  const dateMessage = t("season.hatchling.validation.hatchedOn", { laidOn: formatDate(laidOn) });
  return z.object({
    name: createTextSchema(MAX_NAME_LENGTH).min(1, t("common.validation.required")),
    hatchedOn: z.iso.date().refine((date) => date >= laidOn && date <= currentDate, dateMessage),
    morphs: z.array(z.string()),
    photos: z.array(z.custom<PhotoDraft>()),
  });
}

export function useHatchlingForm(egg: LinkedEgg, { id, name, morphs, photos }: LocalAnimal): HatchlingForm {
  const currentDate = useCurrentDate();
  const { updateAnimal, updateEgg } = useRecordActions();
  const [initialValues] = useState({ name, morphs, photos, hatchedOn: egg.hatchedOn ?? currentDate });
  const nextScreenRef = useRef<NextScreen>("previous");

  const editor = useEditorForm({
    draftName: `hatchling/${id}`,
    schema: createHatchlingSchema(egg.clutch.laidOn, currentDate),
    defaultValues: initialValues,
    saveValues: async (values) => {
      const { hatchedOn, ...animalChanges } = pickChangedFields(initialValues, values);
      if (hatchedOn) updateEgg(egg.id, { status: "hatched", hatchedOn });
      updateAnimal(id, animalChanges);
    },
    navigateAfterSave: () => {
      if (nextScreenRef.current === "label") router.replace({ pathname: "/labels", params: { animalIds: id } });
      else navigateBack();
    },
  });

  function submitAndOpen(nextScreen: NextScreen): void {
    nextScreenRef.current = nextScreen;
    editor.submitForm();
  }

  return { ...editor, submitForm: () => submitAndOpen("previous"), submitAndOpenLabel: () => submitAndOpen("label") };
}
