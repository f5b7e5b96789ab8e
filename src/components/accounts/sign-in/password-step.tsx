import { StyleSheet, View } from "react-native";

import { getErrorText } from "@/api/error-text";
import { EmailField, PasswordField } from "@/components/accounts/credential-fields";
import { StepLink, StepSubmitButton } from "@/components/accounts/sign-in/step-parts";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { TextButton } from "@/components/ui/text-button";
import { spacingScale } from "@/constants/layout";
import { useCodeRequest } from "@/hooks/accounts/use-code-forms";
import { useCredentialsForm } from "@/hooks/accounts/use-credentials-form";
import type { SignInFlow } from "@/hooks/accounts/use-sign-in-flow";
import { t } from "@/i18n";

export function PasswordStep({ email, openStep }: SignInFlow) {
  const { form, ...submission } = useCredentialsForm("/auth/sign-in", email);
  const codeRequest = useCodeRequest((recipient) => openStep("code", recipient));
  const getTypedEmail = () => form.getValues("email").trim();

  async function requestCode(): Promise<void> {
    form.clearErrors("password");
    if (await form.trigger("email", { shouldFocus: true })) codeRequest.mutate({ email: getTypedEmail() });
  }

  return (
    <>
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus("password")} />
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.password")}
        onSubmitEditing={submission.submitForm}
      />
      <View style={styles.resetLink}>
        <TextButton label={t("accounts.forgotPassword")} onPress={() => openStep("resetRequest", getTypedEmail())} />
      </View>
      <StepSubmitButton label={t("accounts.signIn")} submission={submission} />
      {codeRequest.error && <Notice tone="destructive" text={getErrorText(codeRequest.error)} />}
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t("accounts.requestCode")}
        isPending={codeRequest.isPending}
        onPress={requestCode}
      />
      <StepLink
        question={t("accounts.newHere")}
        label={t("accounts.signUp.title")}
        onPress={() => openStep("signUp", getTypedEmail())}
      />
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-end", marginVertical: -spacingScale.md },
});
