import { z } from "zod";

import { t } from "@/i18n";

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email(t("accounts.invalidEmail")));

export const enteredPasswordSchema = z.string().min(1, t("common.validation.required"));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, t("accounts.shortPassword", { min: MIN_PASSWORD_LENGTH }))
  .max(MAX_PASSWORD_LENGTH, t("common.validation.tooLong", { max: MAX_PASSWORD_LENGTH }));

export const codeSchema = z.string().length(CODE_LENGTH, t("accounts.code.incomplete"));
