import { useMutation, useQuery, useQueryClient, type QueryClient, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { SavedSearchDetail } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";
import { showErrorToast } from "@/state/toast";

const queryKey = queryKeyRoots.savedSearches;

export function useSavedSearches(): UseQueryResult<SavedSearchDetail[]> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: async () => (await unwrapResponse(api.GET("/saved-searches"))).items,
  });
}

/** Changes the cached list. A refetch in flight is cancelled, because its response would undo the change. */
async function updateCachedSearches(
  queryClient: QueryClient,
  updateSearches: (searches: SavedSearchDetail[]) => SavedSearchDetail[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<SavedSearchDetail[]>(queryKey, (searches) => searches && updateSearches(searches));
}

/** Returns the function that switches a search's alerts. The switch moves at once, and moves back on a failure. */
export function useSetAlertEnabled(): (id: string, isEnabled: boolean) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  function showEnabledState(id: string, isEnabled: boolean): Promise<void> {
    return updateCachedSearches(queryClient, (searches) =>
      searches.map((search) => (search.id === id ? { ...search, isEnabled } : search)),
    );
  }

  const { mutate } = useMutation({
    // Sends quick successive changes in order.
    scope: { id: "saved-search-alerts" },
    mutationFn: ({ id, isEnabled }: Pick<SavedSearchDetail, "id" | "isEnabled">) =>
      unwrapResponse(api.PATCH("/saved-searches/{id}", { params: { path: { id } }, body: { isEnabled } })),
    onMutate: ({ id, isEnabled }) => showEnabledState(id, isEnabled),
    onError: (error, { id, isEnabled }) => {
      showErrorToast(error);
      return showEnabledState(id, !isEnabled);
    },
  });
  return (id, isEnabled) => mutate({ id, isEnabled });
}

export function useDeleteSavedSearch(): (id: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (id: string) => unwrapResponse(api.DELETE("/saved-searches/{id}", { params: { path: { id } } })),
    onSuccess: (_, id) =>
      updateCachedSearches(queryClient, (searches) => searches.filter((search) => search.id !== id)),
    onError: showErrorToast,
  });
  return mutate;
}
