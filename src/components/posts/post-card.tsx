import { router } from "expo-router";
import { StyleSheet } from "react-native";

import type { LoungePost } from "@/api/schema";
import { AuthorRow } from "@/components/posts/author-row";
import { PhotoMosaic } from "@/components/posts/photo-mosaic";
import { PostReactions } from "@/components/posts/post-reactions";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import type { LoungeItem } from "@/utils/posts/lounge-item";

const MAX_FEED_LINE_COUNT = 7;

interface PostCardProps {
  post: LoungePost;
  onOpenMenu: (item: LoungeItem) => void;
  /** Shows the whole text. Otherwise the text is shortened and opens the post. */
  isExpanded?: boolean;
  /** By default the comment count opens the post. */
  onPressComments?: () => void;
}

export function PostCard({ post, onOpenMenu, isExpanded, onPressComments }: PostCardProps) {
  const openPost = () => router.navigate(`/posts/${post.id}`);
  const body = isExpanded ? (
    <AppText selectable style={styles.body}>
      {post.body}
    </AppText>
  ) : (
    <Touchable onPress={openPost}>
      <AppText numberOfLines={MAX_FEED_LINE_COUNT} style={styles.body}>
        {post.body}
      </AppText>
    </Touchable>
  );

  return (
    <Card style={styles.card}>
      <AuthorRow
        item={{ kind: "post", id: post.id, postId: post.id, author: post.author }}
        timestamp={post.publishedAt}
        onOpenMenu={onOpenMenu}
      />
      {post.body !== "" && body}
      {post.photos.length > 0 && <PhotoMosaic photos={post.photos} />}
      <PostReactions post={post} onPressComments={onPressComments ?? openPost} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, paddingTop: spacingScale.md, paddingBottom: spacingScale.xs },
  body: { marginBottom: 2, fontSize: 16, lineHeight: 23 },
});
