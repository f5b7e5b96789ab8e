import { z } from "zod";

import type { PasswordCredentials } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useSubmitForm, type SubmitForm } from "@/hooks/forms/use-submit-form";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { startAuthSession } from "@/state/auth-store";
import { emailSchema, enteredPasswordSchema, newPasswordSchema } from "@/utils/accounts/credential-schemas";

const schemasByPath = {
  "/auth/sign-in": z.object({ email: emailSchema, password: enteredPasswordSchema }),
  "/auth/sign-up": z.object({ email: emailSchema, password: newPasswordSchema }),
};

export function useCredentialsForm(path: keyof typeof schemasByPath, email: string): SubmitForm<PasswordCredentials> {
  const api = useApi();
  const { tokenStore } = useServices();
  return useSubmitForm({
    schema: schemasByPath[path],
    defaultValues: { email, password: "" },
    saveValues: (body) => unwrapResponse(api.POST(path, { body })),
    onSaved: (result) => startAuthSession(tokenStore, result),
  });
}
