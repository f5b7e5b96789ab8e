import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { ApiError, hasErrorCode } from "@/api/api-error";
import type { Sex } from "@/api/schema";
import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useConfirmListingEnd } from "@/hooks/breeding/use-confirm-listing-end";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useCurrentDate } from "@/hooks/use-current-date";
import {
  buildNewAnimalValues,
  createAnimalSchema,
  getAnimalValues,
  type AnimalFormValues,
} from "@/utils/breeding/animal-schema";
import type { AnimalValues, LocalAnimal } from "@/utils/breeding/record-types";
import { pickChangedFields } from "@/utils/changed-fields";
import { openMembership } from "@/utils/membership/open-membership";
import { navigateBack } from "@/utils/navigation";

const LIMIT_ERROR_CODE = "animal_limit_exceeded";

interface AnimalEditor extends EditorForm<AnimalFormValues, AnimalValues> {
  /** Saving the current values would exceed the animal limit. */
  isBlockedByLimit: boolean;
}

export type AnimalForm = AnimalEditor["form"];

/** Edits `animal`, or a new animal if it is undefined. */
export function useAnimalForm(animal: LocalAnimal | undefined, initialSex: Sex | undefined): AnimalEditor {
  const records = useBreedingRecords();
  const currentDate = useCurrentDate();
  const { insertAnimal, updateAnimal } = useRecordActions();
  const { activeCount, isAtLimit, isOverLimit } = useAnimalLimit();
  const confirmListingEnd = useConfirmListingEnd();
  // Fixed at the first render, so that a save does not revert what another device changed in the meantime.
  const [initialValues] = useState(() => (animal ? getAnimalValues(animal) : undefined));
  const [isSaved, setIsSaved] = useState(false);

  function exceedsLimit(status: AnimalValues["status"]): boolean {
    return isOverLimit || (isAtLimit && status === "active" && initialValues?.status !== "active");
  }

  /** Resolves to the id of a new animal. The limit is checked here too, so that it holds offline. */
  async function saveValues(values: AnimalValues): Promise<string | null> {
    if (exceedsLimit(values.status)) {
      throw new ApiError(403, { code: LIMIT_ERROR_CODE, message: `activeCount=${activeCount} reached the limit` });
    }
    setIsSaved(true);
    if (!animal || !initialValues) return insertAnimal(values);
    updateAnimal(animal.id, pickChangedFields(initialValues, values));
    return null;
  }

  const editor = useEditorForm({
    draftName: `animal/${animal?.id ?? "new"}`,
    schema: createAnimalSchema(records, animal, currentDate),
    defaultValues: initialValues ?? buildNewAnimalValues(records, initialSex),
    saveValues,
    navigateAfterSave: (newAnimalId) => (newAnimalId ? router.replace(`/animals/${newAnimalId}`) : navigateBack()),
    onError: (error) => hasErrorCode(error, LIMIT_ERROR_CODE) && openMembership("animals"),
  });
  const status = useWatch({ control: editor.form.control, name: "status" });

  async function submitAfterConfirmation(): Promise<void> {
    const isStatusChanged = status !== initialValues?.status;
    if (animal && isStatusChanged && !(await confirmListingEnd(animal, status))) return;
    editor.submitForm();
  }

  return {
    ...editor,
    submitForm: () => void submitAfterConfirmation(),
    // The animal that fills the last slot must not bring up the limit while its editor closes.
    isBlockedByLimit: !isSaved && exceedsLimit(status),
  };
}
