import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useRef } from "react";
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from "react-hook-form";
import { Keyboard } from "react-native";
import type { z } from "zod";

import { ApiError } from "@/api/api-error";
import { getErrorText, translateErrorCode } from "@/api/error-text";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";

export interface SubmitFormOptions<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values & DefaultValues<Values>>;
  saveValues: (values: Output) => Promise<Result>;
  onSaved?: (result: Result) => void;
  /** Runs after `onSaved`, unless the user has left the screen during the save. */
  navigateAfterSave?: (result: Result) => void;
  /** For an error that needs more than a message, such as a tier limit. */
  onError?: (error: Error) => void;
}

export interface FormSubmission {
  submitForm: () => void;
  isSaving: boolean;
  /** The text of a failed save that belongs to no field. */
  errorText: string | null;
}

export interface SubmitForm<Values extends FieldValues, Output = Values> extends FormSubmission {
  form: UseFormReturn<Values, unknown, Output>;
}

/** A validated form that saves once at a time and shows the server's field errors under their fields. */
export function useSubmitForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
  navigateAfterSave,
  onError,
}: SubmitFormOptions<Values, Output, Result>): SubmitForm<Values, Output> {
  const navigation = useNavigation();
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // A ref, because a second tap can arrive before the next render.
  const isSubmittingRef = useRef(false);

  function getFieldErrors(error: Error): { name: FieldPath<Values>; message: string }[] {
    const isFieldName = (name: string): name is FieldPath<Values> => name in defaultValues;
    return Object.entries(error instanceof ApiError ? error.fields : {}).flatMap(([name, code]) =>
      isFieldName(name) ? { name, message: translateErrorCode(code, getErrorText(error)) } : [],
    );
  }

  const mutation = useMutation({
    mutationFn: saveValues,
    onSuccess: (result) => {
      onSaved?.(result);
      if (navigation.isFocused()) navigateAfterSave?.(result);
    },
    onError: (error) => {
      for (const { name, message } of getFieldErrors(error)) form.setError(name, { message }, { shouldFocus: true });
      if (!navigation.isFocused()) {
        showToast({ text: t("common.notSaved", { reason: getErrorText(error) }), isError: true });
      }
      onError?.(error);
    },
    onSettled: () => {
      isSubmittingRef.current = false;
    },
  });

  function saveOnce(values: Output): void {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    // iOS can crash when a screen is removed with a focused input.
    Keyboard.dismiss();
    mutation.mutate(values);
  }

  const { error } = mutation;
  return {
    form,
    submitForm: () => void form.handleSubmit(saveOnce)(),
    isSaving: mutation.isPending,
    errorText: error && getFieldErrors(error).length === 0 ? getErrorText(error) : null,
  };
}
