import { StyleSheet } from "react-native";

import { Avatar } from "@/components/media/avatar";
import { Card } from "@/components/ui/card";
import { EmptyMessage } from "@/components/ui/empty-message";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { PagedList } from "@/components/ui/paged-list";
import { StackScreen } from "@/components/ui/screen";
import { TextButton } from "@/components/ui/text-button";
import { useBlockedUsers, useBlockMutation } from "@/hooks/blocks/use-blocks";
import { t } from "@/i18n";

export function BlockedUsersScreen() {
  const usersQuery = useBlockedUsers();
  const { mutate } = useBlockMutation();
  const hasUsers = Boolean(usersQuery.data?.length);

  return (
    <StackScreen title={t("blocks.title")}>
      <PagedList
        query={usersQuery}
        layout="cards"
        header={hasUsers && <Notice tone="neutral" icon="ban-outline" text={t("blocks.explanation")} />}
        renderItem={(user) => (
          <Card style={styles.card}>
            <ListRow
              title={user.name}
              leading={<Avatar name={user.name} photo={user.avatar} size={44} />}
              trailing={
                <TextButton
                  label={t("blocks.unblock")}
                  accessibilityLabel={t("blocks.unblockName", { name: user.name })}
                  onPress={() => mutate({ user, isBlocked: false })}
                />
              }
            />
          </Card>
        )}
        empty={
          <EmptyMessage
            icon="shield-checkmark-outline"
            title={t("blocks.empty.title")}
            message={t("blocks.empty.message")}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
