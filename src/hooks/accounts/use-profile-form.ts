import { useState } from "react";
import { z } from "zod";

import type { Account } from "@/api/schema";
import type { PhotoDraft } from "@/api/upload-photo";
import { MAX_NAME_LENGTH } from "@/constants/input-limits";
import { useAccount } from "@/hooks/accounts/use-account";
import { useUpdateProfile } from "@/hooks/accounts/use-update-profile";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useSubmitForm, type SubmitForm, type SubmitFormOptions } from "@/hooks/forms/use-submit-form";
import { useResolvePhoto } from "@/hooks/media/use-photo-upload";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { pickChangedFields } from "@/utils/changed-fields";
import { getAccountArea, type Area } from "@/utils/cities/area";
import { navigateBack } from "@/utils/navigation";
import { createTextSchema } from "@/utils/text-schema";

const nameSchema = createTextSchema(MAX_NAME_LENGTH);

const profileSchema = z.object({
  avatar: z.custom<PhotoDraft | null>(),
  displayName: nameSchema.min(1, t("accounts.profile.displayNameRequired")),
  isBreeder: z.boolean(),
  shopName: nameSchema,
  area: z.custom<Area | null>(),
});

export type ProfileValues = z.output<typeof profileSchema>;

function getProfileValues(account: Account): ProfileValues {
  const { avatar, displayName, isBreeder, shopName } = account;
  return { avatar, displayName, isBreeder, shopName: shopName ?? "", area: getAccountArea(account) };
}

function useProfileFormOptions(): SubmitFormOptions<ProfileValues, ProfileValues, Account> {
  const [defaultValues] = useState(getProfileValues(useAccount()));
  const resolvePhoto = useResolvePhoto();
  const updateProfile = useUpdateProfile();

  async function saveValues(values: ProfileValues): Promise<Account> {
    // An unchanged field is undefined, which JSON omits.
    const { avatar, area, shopName, ...otherFields } = pickChangedFields(defaultValues, values);
    return updateProfile({
      ...otherFields,
      ...(area === null ? { city: null, lat: null, lng: null } : area),
      shopName: shopName === "" ? null : shopName,
      avatarUrl: avatar && (await resolvePhoto(avatar)).url,
    });
  }

  return { schema: profileSchema, defaultValues, saveValues };
}

export function useProfileSetupForm(): SubmitForm<ProfileValues> {
  return useSubmitForm(useProfileFormOptions());
}

export function useProfileEditor(): EditorForm<ProfileValues> {
  return useEditorForm({
    ...useProfileFormOptions(),
    draftName: "profile",
    onSaved: () => showToast({ text: t("accounts.profile.saved") }),
    navigateAfterSave: navigateBack,
  });
}
