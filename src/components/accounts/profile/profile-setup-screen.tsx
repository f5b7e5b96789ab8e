import { ProfileFields } from "@/components/accounts/profile/profile-fields";
import { StepSubmitButton } from "@/components/accounts/sign-in/step-parts";
import { FormBody } from "@/components/forms/form-body";
import { TabScreen } from "@/components/ui/screen";
import { TextButton } from "@/components/ui/text-button";
import { useProfileSetupForm } from "@/hooks/accounts/use-profile-form";
import { useSignOut } from "@/hooks/accounts/use-sign-out";
import { useIsPickingPhotos } from "@/hooks/media/use-photo-picker";
import { t } from "@/i18n";

export function ProfileSetupScreen() {
  const { form, ...submission } = useProfileSetupForm();
  const isPickingPhotos = useIsPickingPhotos();
  const isSaving = submission.isSaving || isPickingPhotos;
  const signOut = useSignOut();
  return (
    <TabScreen
      title={t("accounts.setup.title")}
      overline={t("accounts.setup.overline")}
      offlineText={t("common.offlineForm")}
      actions={<TextButton label={t("accounts.signOut.action")} onPress={signOut} />}
    >
      <FormBody
        footer={<StepSubmitButton label={t("accounts.setup.submit")} submission={{ ...submission, isSaving }} />}
      >
        <ProfileFields control={form.control} />
      </FormBody>
    </TabScreen>
  );
}
