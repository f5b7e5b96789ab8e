import { EmailField, PasswordField } from "@/components/accounts/credential-fields";
import { StepHeading, StepLink, StepSubmitButton } from "@/components/accounts/sign-in/step-parts";
import { useCredentialsForm } from "@/hooks/accounts/use-credentials-form";
import type { SignInFlow } from "@/hooks/accounts/use-sign-in-flow";
import { t } from "@/i18n";

export function SignUpStep({ email, openStep }: SignInFlow) {
  const { form, ...submission } = useCredentialsForm("/auth/sign-up", email);
  return (
    <>
      <StepHeading title={t("accounts.signUp.title")} />
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField
        isNew
        control={form.control}
        name="password"
        label={t("accounts.password")}
        onSubmitEditing={submission.submitForm}
      />
      <StepSubmitButton label={t("accounts.signUp.submit")} submission={submission} />
      <StepLink
        question={t("accounts.signUp.haveAccount")}
        label={t("accounts.signIn")}
        onPress={() => openStep("password", form.getValues("email"))}
      />
    </>
  );
}
