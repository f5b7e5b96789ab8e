import { z } from "zod";

import { unwrapResponse } from "@/api/unwrap-response";
import { useSubmitForm, type SubmitForm } from "@/hooks/forms/use-submit-form";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { startAuthSession } from "@/state/auth-store";

const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email(t("accounts.invalidEmail"))),
  password: z.string().min(1, t("common.validation.required")),
});

export function useSignInForm(): SubmitForm<z.input<typeof signInSchema>> {
  const api = useApi();
  const { tokenStore } = useServices();
  return useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    saveValues: (body) => unwrapResponse(api.POST("/auth/sign-in", { body })),
    onSaved: (result) => startAuthSession(tokenStore, result),
  });
}
