import type { ReactNode } from "react";

import { FormBody } from "@/components/forms/form-body";
import { Button, type ButtonAction } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import type { FormSubmission } from "@/hooks/forms/use-submit-form";
import { useIsPickingPhotos } from "@/hooks/media/use-photo-picker";
import { t } from "@/i18n";

interface FormScreenProps {
  title: string;
  submitLabel: string;
  /** The result of `useEditorForm` or `useSubmitForm`. */
  editor: FormSubmission & { hasRestoredDraft?: boolean };
  actions?: ReactNode;
  /** A second button, before the submit button. */
  secondaryAction?: ButtonAction;
  offlineText?: string;
  children: ReactNode;
}

export function FormScreen({
  submitLabel,
  editor,
  secondaryAction,
  offlineText = t("common.offlineForm"),
  children,
  ...screenProps
}: FormScreenProps) {
  const isPickingPhotos = useIsPickingPhotos();
  const footer = (
    <>
      {editor.errorText !== null && <Notice tone="destructive" text={editor.errorText} />}
      <ButtonRow>
        {secondaryAction && <Button {...secondaryAction} variant="secondary" isDisabled={isPickingPhotos} />}
        <Button label={submitLabel} isPending={editor.isSaving || isPickingPhotos} onPress={editor.submitForm} />
      </ButtonRow>
    </>
  );
  return (
    <StackScreen isEditor offlineText={offlineText} {...screenProps}>
      <FormBody footer={footer}>
        {editor.hasRestoredDraft && (
          <Notice tone="brand" icon="document-text-outline" text={t("common.draftRestored")} />
        )}
        {children}
      </FormBody>
    </StackScreen>
  );
}
