import { getErrorText } from "@/api/error-text";
import { EmptyMessage } from "@/components/ui/empty-message";
import { t } from "@/i18n";

export function QueryError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <EmptyMessage
      icon="cloud-offline-outline"
      tone="accent"
      title={t("common.loadFailed")}
      message={getErrorText(error)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
