import { usePreventRemove } from "expo-router";
import { useEffect, useRef, useState } from "react";
import type { FieldValues } from "react-hook-form";

import { useAccount } from "@/hooks/accounts/use-account";
import { useSubmitForm, type SubmitForm, type SubmitFormOptions } from "@/hooks/forms/use-submit-form";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { createDraftStorage } from "@/state/form-drafts";
import { pickChangedFields } from "@/utils/changed-fields";
import { navigateBack } from "@/utils/navigation";

interface EditorFormOptions<Values extends FieldValues, Output, Result> extends SubmitFormOptions<
  Values,
  Output,
  Result
> {
  /** Names what is edited, such as `animal/new` or `review/${slug}`. */
  draftName: string;
}

export interface EditorForm<Values extends FieldValues, Output = Values> extends SubmitForm<Values, Output> {
  hasRestoredDraft: boolean;
  /** Discards the draft and goes back without asking. Call it after deleting what is edited. */
  closeEditor: () => void;
}

/** The form of a screen that closes on save: its draft survives a restart, and leaving it with changes asks first. */
export function useEditorForm<Values extends FieldValues, Output, Result>({
  draftName,
  onSaved,
  ...options
}: EditorFormOptions<Values, Output, Result>): EditorForm<Values, Output> {
  const account = useAccount();
  const { confirmAction, playHaptic } = useServices();
  const [savedValues] = useState(options.defaultValues);
  const [draftStorage] = useState(() => createDraftStorage<Values>(account.id, draftName));
  const [restoredDraft] = useState(draftStorage.readDraft);
  const [hasChanges, setHasChanges] = useState(restoredDraft !== null);
  // An upload can still change a field while the screen closes, which must not store a new draft.
  const isClosingRef = useRef(false);

  function discardDraft(): void {
    isClosingRef.current = true;
    draftStorage.deleteDraft();
    setHasChanges(false);
  }

  const submitForm = useSubmitForm<Values, Output, Result>({
    ...options,
    defaultValues: { ...savedValues, ...restoredDraft },
    onSaved: (result) => {
      discardDraft();
      allowRemoval();
      playHaptic("success");
      onSaved?.(result);
    },
  });

  // A save continues after the screen closes and a failure keeps the draft, so leaving during it loses nothing.
  const allowRemoval = usePreventRemove(hasChanges && !submitForm.isSaving, async ({ repeat }) => {
    const isConfirmed = await confirmAction({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discardDraft();
    repeat();
  });

  const { subscribe } = submitForm.form;
  useEffect(() => {
    // The draft holds only the changed fields, so that it does not undo a later edit from another device.
    function storeDraft({ values }: { values: Values }): void {
      if (isClosingRef.current) return;
      const changedFields = pickChangedFields(savedValues, values);
      const isChanged = Object.keys(changedFields).length > 0;
      if (isChanged) draftStorage.writeDraft(changedFields);
      else draftStorage.deleteDraft();
      setHasChanges(isChanged);
    }
    return subscribe({ formState: { values: true }, callback: storeDraft });
  }, [draftStorage, savedValues, subscribe]);

  function closeEditor(): void {
    discardDraft();
    allowRemoval();
    navigateBack();
  }

  return { ...submitForm, hasRestoredDraft: restoredDraft !== null, closeEditor };
}
