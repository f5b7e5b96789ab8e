import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { useSignInForm } from "@/hooks/accounts/use-sign-in-form";
import { t } from "@/i18n";

export function SignInScreen() {
  const editor = useSignInForm();
  const { control } = editor.form;
  return (
    <FormScreen title={t("accounts.signIn")} submitLabel={t("accounts.signIn")} editor={editor}>
      <TextField
        control={control}
        name="email"
        label={t("accounts.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
      />
      <TextField
        control={control}
        name="password"
        label={t("accounts.password")}
        secureTextEntry
        autoComplete="current-password"
      />
    </FormScreen>
  );
}
