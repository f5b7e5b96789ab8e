import { router } from "expo-router";

import { PendingEditCard } from "@/components/breeding/pending-edit-card";
import { AppText } from "@/components/ui/app-text";
import { EmptyMessage } from "@/components/ui/empty-message";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { useUnsyncedEntries } from "@/hooks/breeding/use-record-queue";
import { t } from "@/i18n";
import { findBlockedEntries } from "@/utils/breeding/mutation-queue";

export function PendingEditsScreen() {
  const entries = useUnsyncedEntries();
  const blockedEntries = findBlockedEntries(entries);

  return (
    <StackScreen title={t("breeding.edits.title")} offlineText={t("breeding.edits.offline")}>
      <RecyclingList
        layout="cards"
        items={entries}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <PendingEditCard entry={entry} isBlocked={blockedEntries.has(entry)} />}
        header={entries.length > 0 && <AppText color="mutedForeground">{t("breeding.edits.introduction")}</AppText>}
        empty={
          <EmptyMessage
            icon="cloud-done-outline"
            title={t("breeding.edits.emptyTitle")}
            message={t("breeding.edits.emptyMessage")}
            action={{ label: t("breeding.edits.emptyAction"), onPress: () => router.dismissTo("/breeding") }}
          />
        }
      />
    </StackScreen>
  );
}
