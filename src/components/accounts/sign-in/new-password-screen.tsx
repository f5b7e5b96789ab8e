import { PasswordField } from "@/components/accounts/credential-fields";
import { SignInLayout } from "@/components/accounts/sign-in/sign-in-layout";
import { StepHeading, StepSubmitButton } from "@/components/accounts/sign-in/step-parts";
import { TextButton } from "@/components/ui/text-button";
import { usePasswordForm } from "@/hooks/accounts/use-password-form";
import { t } from "@/i18n";
import { dismissPasswordPrompt, type PasswordPrompt } from "@/state/auth-store";

export function NewPasswordScreen({ reason }: { reason: PasswordPrompt }) {
  const { form, ...submission } = usePasswordForm({ needsCurrentPassword: false, onSaved: dismissPasswordPrompt });
  return (
    <SignInLayout>
      <StepHeading title={t("accounts.newPassword.title")} message={t(`accounts.newPassword.reasons.${reason}`)} />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t("accounts.passwordSettings.new")}
        onSubmitEditing={submission.submitForm}
      />
      <StepSubmitButton label={t("accounts.passwordSettings.submit")} submission={submission} />
      <TextButton label={t("accounts.newPassword.skip")} onPress={dismissPasswordPrompt} />
    </SignInLayout>
  );
}
