import { router } from "expo-router";
import { View } from "react-native";

import type { InboxEntry, NotificationKind } from "@/api/schema";
import { Avatar } from "@/components/media/avatar";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { HStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useAccount } from "@/hooks/accounts/use-account";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { formatTimeAgo } from "@/utils/date-text";
import { joinWithCommas } from "@/utils/join-text";
import { describeInboxEntry } from "@/utils/notifications/notification-content";

const PICTURE_SIZE = 46;

const kindIcons: Record<NotificationKind, IconName> = {
  chat: "chatbubble",
  review: "star",
  lounge_comment: "people",
  egg_reminder: "egg",
  daily_story: "newspaper",
  saved_search: "search",
};

interface InboxRowProps {
  entry: InboxEntry;
  onRead: (entryId: string) => void;
}

export function InboxRow({ entry, onRead }: InboxRowProps) {
  const styles = useStyles();
  const { title, body, path } = describeInboxEntry(entry, useAccount().slug);
  const time = formatTimeAgo(entry.createdAt);

  function openSubject(): void {
    if (!entry.isRead) onRead(entry.id);
    router.navigate(path);
  }

  return (
    <Card
      accessibilityLabel={joinWithCommas(title, body, time, !entry.isRead && t("notifications.unread"))}
      onPress={openSubject}
      style={[styles.row, entry.isRead && styles.readRow]}
    >
      <EntryPicture entry={entry} />
      <View style={styles.text}>
        <AppText variant="emphasis" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <AppText color={entry.isRead ? "mutedForeground" : "foreground"} numberOfLines={2} style={styles.body}>
          {body}
        </AppText>
        <HStack gap="xs">
          {!entry.isRead && <View style={styles.dot} />}
          <AppText variant="caption" color={entry.isRead ? "mutedForeground" : "accentText"}>
            {time}
          </AppText>
        </HStack>
      </View>
      {entry.photo && <Thumbnail photo={entry.photo} />}
    </Card>
  );
}

function EntryPicture({ entry: { kind, actor } }: { entry: InboxEntry }) {
  const styles = useStyles();
  const icon = kindIcons[kind];
  if (!actor) return <IconCircle icon={icon} size={PICTURE_SIZE} tone={kind === "egg_reminder" ? "accent" : "brand"} />;
  return (
    <View>
      <Avatar name={actor.name} photo={actor.avatar} size={PICTURE_SIZE} />
      <View style={styles.kindBadge}>
        <Icon name={icon} size={11} color="brandForeground" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacingScale.md, padding: spacingScale.md },
  readRow: { backgroundColor: colors.background },
  text: { flex: 1, gap: 2 },
  title: { fontSize: 15, lineHeight: 20 },
  body: { fontSize: 14, lineHeight: 19 },
  dot: { width: 8, height: 8, borderRadius: radiusScale.full, backgroundColor: colors.accent },
  kindBadge: {
    position: "absolute",
    right: -5,
    bottom: -5,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.brand,
  },
}));
