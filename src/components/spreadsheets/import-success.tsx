import { router } from "expo-router";

import { EmptyMessage } from "@/components/ui/empty-message";
import { ScrollContent } from "@/components/ui/scroll-content";
import { t } from "@/i18n";

export function ImportSuccess({ newCount, onPickFile }: { newCount: number; onPickFile: () => void }) {
  return (
    <ScrollContent>
      <EmptyMessage
        icon="checkmark"
        title={t("spreadsheets.success.title", { count: newCount })}
        message={t("spreadsheets.success.message")}
        action={{ label: t("spreadsheets.success.openAnimals"), onPress: () => router.dismissTo("/animals") }}
        secondaryAction={{ label: t("spreadsheets.import.chooseOtherFile"), onPress: onPickFile }}
      />
    </ScrollContent>
  );
}
