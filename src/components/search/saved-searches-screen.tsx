import { router } from "expo-router";
import type { ReactNode } from "react";

import { SavedSearchCard } from "@/components/search/saved-search-card";
import { AppText } from "@/components/ui/app-text";
import { EmptyMessage } from "@/components/ui/empty-message";
import { QueryError } from "@/components/ui/query-error";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useSavedSearches } from "@/hooks/search/use-saved-searches";
import { t } from "@/i18n";

/** The server's limit. */
const MAX_SAVED_SEARCH_COUNT = 20;
const SKELETON_CARD_HEIGHT = 200;

export function SavedSearchesScreen() {
  const { data: savedSearches, error, refetch } = useSavedSearches();
  const count = savedSearches?.length ?? 0;

  function renderPlaceholder(): ReactNode {
    if (savedSearches) return <NoSavedSearches />;
    if (error) return <QueryError error={error} onRetry={refetch} />;
    return (
      <Skeleton>
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} radius="card" />
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} radius="card" />
      </Skeleton>
    );
  }

  const usage = count > 0 && (
    <AppText variant="caption" color="mutedForeground">
      {t("search.saved.usage", { count, limit: MAX_SAVED_SEARCH_COUNT })}
    </AppText>
  );
  return (
    <StackScreen title={t("search.saved.title")}>
      <RecyclingList
        layout="cards"
        items={savedSearches ?? []}
        getKey={(savedSearch) => savedSearch.id}
        renderItem={(savedSearch) => <SavedSearchCard savedSearch={savedSearch} />}
        header={usage}
        empty={renderPlaceholder()}
        onRefresh={refetch}
      />
    </StackScreen>
  );
}

function NoSavedSearches() {
  return (
    <EmptyMessage
      icon="notifications-outline"
      title={t("search.saved.emptyTitle")}
      message={t("search.saved.emptyMessage")}
      action={{ label: t("search.saved.emptyAction"), onPress: () => router.dismissTo("/") }}
    />
  );
}
