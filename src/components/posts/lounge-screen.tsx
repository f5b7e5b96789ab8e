import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { useEffect, useRef } from "react";

import type { LoungePost } from "@/api/schema";
import { PostsSkeleton } from "@/components/posts/feed-skeletons";
import { LoungeMenu } from "@/components/posts/lounge-menu";
import { PostCard } from "@/components/posts/post-card";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { PagedList } from "@/components/ui/paged-list";
import { TabScreen } from "@/components/ui/screen";
import { useAccount } from "@/hooks/accounts/use-account";
import { useLoungeFeed } from "@/hooks/posts/use-lounge-queries";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";
import type { LoungeItem } from "@/utils/posts/lounge-item";

function openComposer(): void {
  router.navigate("/posts/new");
}

export function LoungeScreen() {
  const account = useAccount();
  const feedQuery = useLoungeFeed();
  const menu = useItemDisclosure<LoungeItem>();
  const listRef = useRef<FlashListRef<LoungePost>>(null);

  const newestPost = feedQuery.data?.[0];
  const ownNewestPostId = newestPost?.author.id === account.id ? newestPost.id : null;
  useEffect(() => {
    if (ownNewestPostId) listRef.current?.scrollToTop();
  }, [ownNewestPostId]);

  return (
    <TabScreen
      title={t("common.tabs.lounge")}
      actions={
        <IconButton icon="create-outline" variant="primary" label={t("posts.lounge.compose")} onPress={openComposer} />
      }
    >
      <PagedList
        ref={listRef}
        layout="cards"
        query={feedQuery}
        getItemType={(post) => post.photos.length}
        renderItem={(post) => <PostCard post={post} onOpenMenu={menu.openItem} />}
        skeleton={<PostsSkeleton postCount={2} />}
        empty={
          <EmptyMessage
            icon="people-outline"
            title={t("posts.lounge.emptyTitle")}
            message={t("posts.lounge.emptyMessage")}
            action={{ label: t("posts.lounge.emptyAction"), onPress: openComposer }}
          />
        }
      />
      {menu.item && <LoungeMenu item={menu.item} {...menu.sheetState} />}
    </TabScreen>
  );
}
