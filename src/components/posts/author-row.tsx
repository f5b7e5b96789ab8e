import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/media/avatar";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatTimeAgo } from "@/utils/date-text";
import { joinWithCommas } from "@/utils/join-text";
import type { LoungeItem } from "@/utils/posts/lounge-item";

export const AUTHOR_AVATAR_SIZE = 40;

interface AuthorRowProps {
  item: LoungeItem;
  timestamp: string;
  onOpenMenu: (item: LoungeItem) => void;
}

/** The head of a post or comment. A breeder's name opens the magazine page. */
export function AuthorRow({ item, timestamp, onOpenMenu }: AuthorRowProps) {
  const { name, avatar, breederSlug } = item.author;
  const timeAgo = formatTimeAgo(timestamp);
  const identity = (
    <>
      <Avatar name={name} photo={avatar} size={AUTHOR_AVATAR_SIZE} />
      <VStack isFlexible>
        <HStack gap="sm">
          <AppText variant="emphasis" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {breederSlug !== null && <Badge label={t("posts.post.breederBadge")} />}
        </HStack>
        <AppText variant="caption" color="mutedForeground">
          {timeAgo}
        </AppText>
      </VStack>
    </>
  );

  return (
    <HStack style={styles.row}>
      {breederSlug === null ? (
        <View style={styles.identity}>{identity}</View>
      ) : (
        <Touchable
          role="link"
          aria-label={joinWithCommas(t("posts.post.openBreeder", { name }), timeAgo)}
          onPress={() => router.navigate(`/b/${breederSlug}`)}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        label={t(`posts.${item.kind}.menu`, { name })}
        onPress={() => onOpenMenu(item)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  // Aligns the menu's icon, not its touch target, with the content's edge.
  row: { marginRight: -spacingScale.md },
  identity: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacingScale.md, minHeight: MIN_TOUCH_SIZE },
  name: { flexShrink: 1 },
});
