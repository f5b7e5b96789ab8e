import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isNotFoundError } from "@/api/api-error";
import { PostsSkeleton } from "@/components/posts/feed-skeletons";
import { PostThread } from "@/components/posts/post-thread";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { QueryError } from "@/components/ui/query-error";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { usePostQuery } from "@/hooks/posts/use-lounge-queries";
import { t } from "@/i18n";

export function PostScreen({ postId }: { postId: string }) {
  const insets = useSafeAreaInsets();
  const { data: post, error, refetch } = usePostQuery(postId);

  if (isNotFoundError(error)) {
    return (
      <NotFoundScreen
        title={t("posts.post.notFound.title")}
        message={t("posts.post.notFound.message")}
        action={{ label: t("posts.post.notFound.action"), onPress: () => router.dismissTo("/lounge") }}
      />
    );
  }

  // The keyboard covers the footer's padding for the home indicator.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.screen}>
      <StackScreen title={t("posts.post.title")}>
        {post ? (
          <PostThread post={post} onRefreshPost={refetch} />
        ) : (
          <ScrollContent>
            {error ? <QueryError error={error} onRetry={refetch} /> : <PostsSkeleton postCount={1} />}
          </ScrollContent>
        )}
      </StackScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
