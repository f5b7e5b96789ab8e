import { StyleSheet, View } from "react-native";

import type { PostComment } from "@/api/schema";
import { AUTHOR_AVATAR_SIZE, AuthorRow } from "@/components/posts/author-row";
import { AppText } from "@/components/ui/app-text";
import { spacingScale } from "@/constants/layout";
import type { LoungeItem } from "@/utils/posts/lounge-item";

interface CommentRowProps {
  comment: PostComment;
  postId: string;
  onOpenMenu: (item: LoungeItem) => void;
}

export function CommentRow({ comment, postId, onOpenMenu }: CommentRowProps) {
  return (
    <View style={styles.row}>
      <AuthorRow
        item={{ kind: "comment", id: comment.id, postId, author: comment.author }}
        timestamp={comment.createdAt}
        onOpenMenu={onOpenMenu}
      />
      <AppText selectable style={styles.body}>
        {comment.body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacingScale.xs, paddingTop: spacingScale.sm, paddingBottom: spacingScale.md },
  body: { marginLeft: AUTHOR_AVATAR_SIZE + spacingScale.md },
});
