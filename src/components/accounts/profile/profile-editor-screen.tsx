import { ProfileFields } from "@/components/accounts/profile/profile-fields";
import { FormScreen } from "@/components/forms/form-screen";
import { useProfileEditor } from "@/hooks/accounts/use-profile-form";
import { t } from "@/i18n";

export function ProfileEditorScreen() {
  const editor = useProfileEditor();
  return (
    <FormScreen title={t("accounts.profile.title")} submitLabel={t("common.save")} editor={editor}>
      <ProfileFields control={editor.form.control} />
    </FormScreen>
  );
}
