import { z } from "zod";

import { unwrapResponse } from "@/api/unwrap-response";
import { useStoreAccount } from "@/hooks/accounts/use-account";
import { useSubmitForm, type SubmitForm } from "@/hooks/forms/use-submit-form";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { enteredPasswordSchema, newPasswordSchema } from "@/utils/accounts/credential-schemas";

const changeSchema = z.object({ currentPassword: enteredPasswordSchema, newPassword: newPasswordSchema });
const resetSchema = changeSchema.extend({ currentPassword: z.string() });

interface PasswordFormOptions {
  needsCurrentPassword: boolean;
  onSaved?: () => void;
  navigateAfterSave?: () => void;
}

/** Not an editor form, whose draft would store the password on the device. */
export function usePasswordForm({
  needsCurrentPassword,
  onSaved,
  navigateAfterSave,
}: PasswordFormOptions): SubmitForm<z.input<typeof changeSchema>> {
  const api = useApi();
  const storeAccount = useStoreAccount();
  return useSubmitForm({
    schema: needsCurrentPassword ? changeSchema : resetSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    saveValues: async (values) => {
      const body = needsCurrentPassword ? values : { newPassword: values.newPassword };
      await storeAccount(await unwrapResponse(api.PUT("/me/password", { body })));
    },
    onSaved: () => {
      showToast({ text: t("accounts.passwordSettings.saved") });
      onSaved?.();
    },
    navigateAfterSave,
  });
}
