import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { queryKeyRoots } from "@/api/query-keys";
import type { ListingCount, ListingSummary, SavedSearchDetail } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAccount } from "@/hooks/accounts/use-account";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useListingCount } from "@/hooks/search/use-listing-counts";
import { useDeleteSavedSearch } from "@/hooks/search/use-saved-searches";
import { useApi } from "@/hooks/use-api";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { getDiscoverSearchStore } from "@/state/search/discover-store";
import { describeSearch } from "@/utils/search/active-filters";
import { NO_FILTERS } from "@/utils/search/filters";

export const PREVIEW_LISTING_COUNT = 4;

interface SavedSearchCardState {
  title: string;
  details: string[];
  newestListings: ListingSummary[];
  listingCount: ListingCount | undefined;
  showInDiscover: () => void;
  confirmDeletion: () => Promise<void>;
}

export function useSavedSearchCard(savedSearch: SavedSearchDetail): SavedSearchCardState {
  const api = useApi();
  const userId = useAccount().id;
  const { confirmAction } = useServices();
  const deleteSavedSearch = useDeleteSavedSearch();
  const filters = { ...NO_FILTERS, ...savedSearch.filters };
  const { title, details } = describeSearch(filters, useSpeciesName(filters.species ?? ""));
  const countQuery = useListingCount(filters);
  const query = { ...filters, referenceDate: useCurrentDate(), limit: PREVIEW_LISTING_COUNT };
  const previewQuery = useQuery({
    queryKey: [...queryKeyRoots.listings, "searchPreview", query],
    queryFn: () => unwrapResponse(api.GET("/listings", { params: { query } })),
  });

  function showInDiscover(): void {
    getDiscoverSearchStore(userId).setState({ filters, sort: "newest" });
    router.dismissTo("/");
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("search.saved.deleteTitle"),
      message: t("search.saved.deleteMessage", { title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deleteSavedSearch(savedSearch.id);
  }

  return {
    title,
    details,
    newestListings: previewQuery.data?.items ?? [],
    listingCount: countQuery.data,
    showInDiscover,
    confirmDeletion,
  };
}
