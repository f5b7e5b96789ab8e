import { z } from "zod";

import { t } from "@/i18n";

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, t("common.validation.tooLong", { max: maxLength }));
}
