import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ComponentRef } from "react";
import type { TextInput } from "react-native";

import type { LoungePost, PostComment } from "@/api/schema";
import { CommentComposer } from "@/components/posts/comment-composer";
import { CommentRow } from "@/components/posts/comment-row";
import { LoungeMenu } from "@/components/posts/lounge-menu";
import { PostCard } from "@/components/posts/post-card";
import { Button } from "@/components/ui/button";
import { SectionHeading } from "@/components/ui/content-section";
import { Notice } from "@/components/ui/notice";
import { RecyclingList } from "@/components/ui/recycling-list";
import { RetryNotice } from "@/components/ui/retry-notice";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { VStack } from "@/components/ui/stack";
import { useCommentsQuery } from "@/hooks/posts/use-lounge-queries";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import type { PagedQuery } from "@/hooks/use-paged-query";
import { t } from "@/i18n";
import { navigateBack } from "@/utils/navigation";
import type { LoungeItem } from "@/utils/posts/lounge-item";

export function PostThread({ post, onRefreshPost }: { post: LoungePost; onRefreshPost: () => Promise<unknown> }) {
  const commentsQuery = useCommentsQuery(post.id);
  const menu = useItemDisclosure<LoungeItem>();
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [sentCommentId, setSentCommentId] = useState<string | null>(null);
  const comments = [...(commentsQuery.data ?? [])].reverse();

  const isSentCommentListed = comments.some((comment) => comment.id === sentCommentId);
  useEffect(() => {
    if (isSentCommentListed) listRef.current?.scrollToEnd({ animated: true });
  }, [isSentCommentListed, sentCommentId]);

  const header = (
    <VStack gap="lg">
      <PostCard isExpanded post={post} onOpenMenu={menu.openItem} onPressComments={() => inputRef.current?.focus()} />
      <SectionHeading isProminent title={t("posts.comment.heading")} />
      <CommentsStatus query={commentsQuery} />
    </VStack>
  );
  return (
    <>
      <RecyclingList
        ref={listRef}
        header={header}
        items={comments}
        getKey={(comment) => comment.id}
        renderItem={(comment) => <CommentRow comment={comment} postId={post.id} onOpenMenu={menu.openItem} />}
        onRefresh={() => Promise.all([onRefreshPost(), commentsQuery.reloadFirstPage()])}
      />
      <CommentComposer postId={post.id} inputRef={inputRef} onSent={setSentCommentId} />
      {menu.item && <LoungeMenu item={menu.item} onPostDeleted={navigateBack} {...menu.sheetState} />}
    </>
  );
}

function CommentsStatus({ query }: { query: PagedQuery<PostComment> }) {
  if (query.error) {
    const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <RetryNotice error={query.error} onRetry={retry} />;
  }
  if (!query.data) return <RowsSkeleton rowCount={2} />;
  if (query.hasNextPage) {
    return (
      <Button
        isCompact
        variant="secondary"
        label={t("posts.comment.showEarlier")}
        isPending={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    );
  }
  return (
    query.data.length === 0 && <Notice tone="neutral" icon="chatbubbles-outline" text={t("posts.comment.empty")} />
  );
}
