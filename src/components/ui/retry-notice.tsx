import { getErrorText } from "@/api/error-text";
import { t } from "@/i18n";

import { Notice } from "./notice";

/** The error of one part of a screen. QueryError takes the place of the whole content. */
export function RetryNotice({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return <Notice text={getErrorText(error)} action={{ label: t("common.retry"), onPress: onRetry }} />;
}
