import { getErrorText } from "@/api/error-text";
import { CodeField } from "@/components/accounts/sign-in/code-field";
import { StepHeading, StepSubmitButton } from "@/components/accounts/sign-in/step-parts";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useCodeEntryForm, useCodeRequest } from "@/hooks/accounts/use-code-forms";
import type { SignInFlow } from "@/hooks/accounts/use-sign-in-flow";
import { t } from "@/i18n";

export function CodeStep({ step, email }: SignInFlow) {
  const { form, ...submission } = useCodeEntryForm(email, step === "resetCode" ? "forgotten" : null);
  const codeRequest = useCodeRequest(() => form.reset());
  return (
    <>
      <StepHeading title={t("accounts.code.title")} message={t("accounts.code.message", { email })} />
      <CodeField
        control={form.control}
        hint={codeRequest.isSuccess ? t("accounts.code.resent") : undefined}
        onComplete={submission.submitForm}
      />
      <StepSubmitButton label={t("accounts.code.submit")} submission={submission} />
      {codeRequest.error && <Notice tone="destructive" text={getErrorText(codeRequest.error)} />}
      <Button
        variant="secondary"
        label={t("accounts.code.resend")}
        isPending={codeRequest.isPending}
        onPress={() => codeRequest.mutate({ email })}
      />
    </>
  );
}
