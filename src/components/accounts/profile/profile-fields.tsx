import { useWatch, type Control } from "react-hook-form";

import { AreaField } from "@/components/accounts/profile/area-field";
import { AvatarField } from "@/components/accounts/profile/avatar-field";
import { TextField } from "@/components/forms/text-field";
import { ToggleField } from "@/components/forms/toggle-field";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { MAX_NAME_LENGTH } from "@/constants/input-limits";
import { useAccount } from "@/hooks/accounts/use-account";
import type { ProfileValues } from "@/hooks/accounts/use-profile-form";
import { t } from "@/i18n";

export function ProfileFields({ control }: { control: Control<ProfileValues> }) {
  const wasBreeder = useAccount().isBreeder;
  const isBreeder = useWatch({ control, name: "isBreeder" });
  return (
    <>
      <AvatarField control={control} />
      <TextField
        control={control}
        name="displayName"
        label={t("accounts.profile.displayName")}
        hint={t("accounts.profile.displayNameHint")}
        placeholder={t("accounts.profile.displayNamePlaceholder")}
        autoComplete="name"
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
      />
      <RowGroup>
        <ToggleField
          control={control}
          name="isBreeder"
          icon="egg-outline"
          title={t("accounts.profile.isBreeder")}
          subtitle={t("accounts.profile.isBreederHint")}
        />
      </RowGroup>
      {wasBreeder && !isBreeder && (
        <Notice
          icon="eye-off-outline"
          title={t("accounts.profile.roleOffTitle")}
          text={t("accounts.profile.roleOffMessage")}
        />
      )}
      {isBreeder && (
        <TextField
          control={control}
          name="shopName"
          label={t("accounts.profile.shopName")}
          hint={t("accounts.profile.shopNameHint")}
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
      )}
      <AreaField
        control={control}
        hint={t(isBreeder ? "accounts.profile.breederAreaHint" : "accounts.profile.keeperAreaHint")}
      />
    </>
  );
}
