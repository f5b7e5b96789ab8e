import { EmailField } from "@/components/accounts/credential-fields";
import { StepHeading, StepSubmitButton } from "@/components/accounts/sign-in/step-parts";
import { useCodeRequestForm } from "@/hooks/accounts/use-code-forms";
import type { SignInFlow } from "@/hooks/accounts/use-sign-in-flow";
import { t } from "@/i18n";

export function ResetRequestStep({ email, openStep }: SignInFlow) {
  const { form, ...submission } = useCodeRequestForm(email, (recipient) => openStep("resetCode", recipient));
  return (
    <>
      <StepHeading title={t("accounts.reset.title")} message={t("accounts.reset.message")} />
      <EmailField control={form.control} name="email" enterKeyHint="send" onSubmitEditing={submission.submitForm} />
      <StepSubmitButton label={t("accounts.requestCode")} submission={submission} />
    </>
  );
}
