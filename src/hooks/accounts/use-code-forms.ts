import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { z } from "zod";

import type { CodeRequest } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useSubmitForm, type SubmitForm } from "@/hooks/forms/use-submit-form";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { startAuthSession, type PasswordPrompt } from "@/state/auth-store";
import { codeSchema, emailSchema } from "@/utils/accounts/credential-schemas";

const codeRequestSchema = z.object({ email: emailSchema });
const codeEntrySchema = z.object({ code: codeSchema });

export function useCodeRequest(onSent: (email: string) => void): UseMutationResult<unknown, Error, CodeRequest> {
  const api = useApi();
  return useMutation({
    mutationFn: (body: CodeRequest) => unwrapResponse(api.POST("/auth/codes", { body })),
    onSuccess: (_result, { email }) => onSent(email),
  });
}

export function useCodeRequestForm(email: string, onSent: (email: string) => void): SubmitForm<CodeRequest> {
  const { mutateAsync } = useCodeRequest(onSent);
  return useSubmitForm({
    schema: codeRequestSchema,
    defaultValues: { email },
    saveValues: (body) => mutateAsync(body),
  });
}

export function useCodeEntryForm(email: string, passwordPrompt: PasswordPrompt | null): SubmitForm<{ code: string }> {
  const api = useApi();
  const { tokenStore } = useServices();
  return useSubmitForm({
    schema: codeEntrySchema,
    defaultValues: { code: "" },
    saveValues: ({ code }) => unwrapResponse(api.POST("/auth/code-sign-in", { body: { email, code } })),
    onSaved: (result) =>
      startAuthSession(tokenStore, result, passwordPrompt ?? (result.isPasswordRevoked ? "revoked" : null)),
  });
}
