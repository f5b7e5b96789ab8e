import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { InboxRow } from "@/components/notifications/inbox-row";
import { SectionHeading } from "@/components/ui/content-section";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { TextButton } from "@/components/ui/text-button";
import { spacingScale } from "@/constants/layout";
import { useHasUnreadEntries, useInboxActions, useInboxEntries } from "@/hooks/notifications/use-inbox";
import { t } from "@/i18n";

function openSettings(): void {
  router.navigate("/settings/notifications");
}

export function InboxScreen() {
  const entriesQuery = useInboxEntries();
  const hasUnreadEntries = useHasUnreadEntries();
  const { markEntryRead, markAllEntriesRead } = useInboxActions();

  const heading = (
    <View style={styles.heading}>
      <SectionHeading
        title={t("notifications.latest")}
        accessory={
          hasUnreadEntries && <TextButton label={t("notifications.markAllRead")} onPress={markAllEntriesRead} />
        }
      />
    </View>
  );

  return (
    <StackScreen
      title={t("notifications.title")}
      actions={<IconButton icon="options-outline" label={t("notifications.settings.title")} onPress={openSettings} />}
    >
      <PagedList
        query={entriesQuery}
        layout="cards"
        header={Boolean(entriesQuery.data?.length) && heading}
        renderItem={(entry) => <InboxRow entry={entry} onRead={markEntryRead} />}
        empty={
          <EmptyMessage
            icon="notifications-outline"
            title={t("notifications.empty.title")}
            message={t("notifications.empty.message")}
            action={{ label: t("notifications.empty.action"), onPress: openSettings }}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // The list stays in position when the button disappears.
  heading: { minHeight: spacingScale.xxl, justifyContent: "center" },
});
