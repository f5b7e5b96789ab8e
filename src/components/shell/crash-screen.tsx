import type { ErrorBoundaryProps } from "expo-router";

import { EmptyMessage } from "@/components/ui/empty-message";
import { ScreenFrame } from "@/components/ui/screen";
import { t } from "@/i18n";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ScreenFrame header={null}>
      <EmptyMessage
        icon="bandage-outline"
        tone="accent"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    </ScreenFrame>
  );
}
