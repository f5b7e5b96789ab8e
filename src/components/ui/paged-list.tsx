import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { QueryError } from "@/components/ui/query-error";
import { RecyclingList, type RecyclingListProps } from "@/components/ui/recycling-list";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { spacingScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import type { PagedQuery } from "@/hooks/use-paged-query";
import { t } from "@/i18n";

import { RetryNotice } from "./retry-notice";

export interface PagedListProps<Item> extends Omit<
  RecyclingListProps<Item>,
  "items" | "getKey" | "footer" | "onEndReached"
> {
  query: PagedQuery<Item>;
  skeleton?: ReactNode;
}

/** A server list with its loading, error and empty states, prefetch of the next page, and pull to refresh. */
export function PagedList<Item extends { id: string }>({ query, skeleton, empty, ...listProps }: PagedListProps<Item>) {
  function renderPlaceholder(): ReactNode {
    if (query.data) return empty;
    if (query.error) return <QueryError error={query.error} onRetry={query.refetch} />;
    return skeleton ?? <RowsSkeleton />;
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) void query.fetchNextPage();
  }

  return (
    <RecyclingList
      items={query.data ?? []}
      getKey={(item) => item.id}
      empty={renderPlaceholder()}
      footer={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onRefresh={query.reloadFirstPage}
      {...listProps}
    />
  );
}

function NextPageStatus<Item>({ query }: { query: PagedQuery<Item> }) {
  const colors = useColorTokens();
  if (query.isFetchingNextPage)
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} style={styles.spinner} />;
  if (!query.isFetchNextPageError) return null;
  return <RetryNotice error={query.error} onRetry={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  spinner: { padding: spacingScale.lg },
});
