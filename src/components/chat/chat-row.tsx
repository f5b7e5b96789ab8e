import { router } from "expo-router";
import { View } from "react-native";

import { PeerAvatar } from "@/components/chat/peer-avatar";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { HStack, VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import type { ChatRowContent } from "@/utils/chat/chat-rows";
import { formatChatTime, getPeerName } from "@/utils/chat/chat-text";
import { joinWithCommas } from "@/utils/join-text";

const MAX_SHOWN_COUNT = 99;
const PICTURE_SIZE = 60;
const OVERLAPPED_PICTURE_SIZE = 40;

export function ChatRow({ row }: { row: ChatRowContent }) {
  const styles = useStyles();
  const time = formatChatTime(new Date(row.time), useCurrentDate());
  const name = getPeerName(row.peer);
  const isUnread = row.unreadCount > 0;
  const previewColor = isUnread ? "foreground" : "mutedForeground";
  const unreadLabel = isUnread && t("chat.unreadCount", { count: row.unreadCount });

  return (
    <Card
      accessibilityLabel={joinWithCommas(name, unreadLabel, row.preview, time)}
      onPress={() => router.navigate(`/chats/${row.peerId}`)}
      style={styles.row}
    >
      <View style={styles.pictures}>
        <PeerAvatar peer={row.peer} size={row.listingPhoto ? OVERLAPPED_PICTURE_SIZE : PICTURE_SIZE} />
        {row.listingPhoto && <PhotoImage photo={row.listingPhoto} style={styles.listingPhoto} />}
      </View>
      <VStack gap="xs" isFlexible>
        <HStack gap="sm">
          <AppText variant="emphasis" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color={isUnread ? "brand" : "mutedForeground"}>
            {time}
          </AppText>
        </HStack>
        <HStack gap="sm" align="flex-start">
          <AppText
            variant={isUnread ? "control" : "paragraph"}
            color={row.isUnsent ? "destructive" : previewColor}
            numberOfLines={2}
            style={styles.preview}
          >
            {row.preview}
          </AppText>
          {isUnread && (
            <View style={styles.count}>
              <AppText variant="badge" color="brandForeground" align="center">
                {row.unreadCount > MAX_SHOWN_COUNT ? t("chat.manyUnread") : row.unreadCount}
              </AppText>
            </View>
          )}
        </HStack>
      </VStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacingScale.md, padding: spacingScale.md },
  pictures: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  listingPhoto: {
    position: "absolute",
    right: -spacingScale.xs,
    bottom: -spacingScale.xs,
    width: OVERLAPPED_PICTURE_SIZE,
    height: OVERLAPPED_PICTURE_SIZE,
    borderRadius: radiusScale.thumbnail,
    borderWidth: 2,
    borderColor: colors.card,
  },
  name: { flex: 1 },
  preview: { flex: 1, fontSize: 14, lineHeight: 19 },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radiusScale.full,
    backgroundColor: colors.brand,
  },
}));
