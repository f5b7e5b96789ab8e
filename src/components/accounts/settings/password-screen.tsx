import { PasswordField } from "@/components/accounts/credential-fields";
import { SettingsIntro } from "@/components/accounts/settings/settings-intro";
import { FormScreen } from "@/components/forms/form-screen";
import { useAccount } from "@/hooks/accounts/use-account";
import { usePasswordForm } from "@/hooks/accounts/use-password-form";
import { t } from "@/i18n";
import { navigateBack } from "@/utils/navigation";

export function PasswordScreen() {
  const { hasPassword } = useAccount();
  const editor = usePasswordForm({ needsCurrentPassword: hasPassword, navigateAfterSave: navigateBack });
  const { control, setFocus } = editor.form;
  const mode = hasPassword ? "change" : "create";
  return (
    <FormScreen title={t("accounts.password")} submitLabel={t("accounts.passwordSettings.submit")} editor={editor}>
      <SettingsIntro
        icon="key-outline"
        title={t(`accounts.passwordSettings.${mode}.title`)}
        message={t(`accounts.passwordSettings.${mode}.message`)}
      />
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t("accounts.passwordSettings.current")}
          hint={t("accounts.passwordSettings.currentHint")}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("newPassword")}
        />
      )}
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t("accounts.passwordSettings.new")}
        onSubmitEditing={editor.submitForm}
      />
    </FormScreen>
  );
}
