import { ApiError } from "@/api/api-error";
import { t } from "@/i18n";
import { englishText } from "@/i18n/en";

/** Returns the user's text for an API error `code`, from the `errors` of any feature. */
export function translateErrorCode(code: string, defaultValue: string = t("common.errors.unknown_error")): string {
  const keys = Object.keys(englishText).map((feature) => `${feature}.errors.${code}`);
  return t(keys, { defaultValue });
}

export function getErrorText(error: unknown): string {
  return translateErrorCode(error instanceof ApiError ? error.code : "unknown_error");
}
