import { StyleSheet } from "react-native";

import type { LoungePost } from "@/api/schema";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { HStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { usePostLike } from "@/hooks/posts/use-post-like";
import { t } from "@/i18n";
import { formatNumber } from "@/utils/number-text";

export function PostReactions({ post, onPressComments }: { post: LoungePost; onPressComments: () => void }) {
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  return (
    <HStack gap="md" style={styles.row}>
      <CountButton
        icon={isLiked ? "heart" : "heart-outline"}
        label={t(isLiked ? "posts.post.unlike" : "posts.post.like", { count: likeCount })}
        count={likeCount}
        isHighlighted={isLiked}
        onPress={toggleLike}
      />
      <CountButton
        icon="chatbubble-outline"
        label={t("posts.comment.count", { count: post.commentCount })}
        count={post.commentCount}
        onPress={onPressComments}
      />
    </HStack>
  );
}

interface CountButtonProps {
  icon: IconName;
  label: string;
  count: number;
  isHighlighted?: boolean;
  onPress: () => void;
}

function CountButton({ icon, label, count, isHighlighted, onPress }: CountButtonProps) {
  const color = isHighlighted ? "accentText" : "mutedForeground";
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="control" color={color}>
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacingScale.xs },
  button: { flexDirection: "row", alignItems: "center", gap: 6, minWidth: 56, minHeight: MIN_TOUCH_SIZE },
});
