import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import type { SavedListingEntry } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { useServices } from "@/hooks/use-services";
import { listingQueryKeys } from "@/state/listings/listing-cache";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";
import { showErrorToast } from "@/state/toast";

export function useSavedListings(): PagedQuery<SavedListingEntry> {
  const api = useApi();
  return usePagedQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: listingQueryKeys.saved,
    fetchPage: (cursor) => unwrapResponse(api.GET("/me/saved-listings", { params: { query: { cursor } } })),
    staleTime: 0,
  });
}

/** The heart of one listing. It changes at once, and changes back if the request fails. */
export function useSavedListingToggle(listingId: string): { isSaved: boolean; toggleSaved: () => void } {
  const api = useApi();
  const queryClient = useQueryClient();
  const isSignedIn = useOptionalAccount() !== null;
  const { playHaptic } = useServices();
  const queryKey = listingQueryKeys.savedIds;

  const { data: isSaved = false } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: async () => (await unwrapResponse(api.GET("/me/saved-listing-ids"))).listingIds,
    select: (savedIds) => savedIds.includes(listingId),
    enabled: isSignedIn,
  });

  function setCachedState(id: string, shouldSave: boolean): void {
    queryClient.setQueryData<string[]>(queryKey, (savedIds = []) =>
      shouldSave ? [...savedIds, id] : savedIds.filter((savedId) => savedId !== id),
    );
  }

  // `id` is a variable of the mutation, because a recycled card can show another listing before the request ends.
  const mutation = useMutation({
    mutationKey: queryKey,
    // One scope sends quick taps in order.
    scope: { id: "saved-listings" },
    mutationFn: ({ id, shouldSave }: { id: string; shouldSave: boolean }) =>
      unwrapResponse(
        api.request(shouldSave ? "put" : "delete", "/me/saved-listings/{id}", { params: { path: { id } } }),
      ),
    onMutate: async ({ id, shouldSave }) => {
      await queryClient.cancelQueries({ queryKey });
      setCachedState(id, shouldSave);
    },
    onError: (error, { id, shouldSave }) => {
      setCachedState(id, !shouldSave);
      showErrorToast(error);
    },
    onSuccess: () => {
      if (queryClient.isMutating({ mutationKey: queryKey }) > 1) return;
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: listingQueryKeys.saved });
    },
  });

  function toggleSaved(): void {
    if (!isSignedIn) return router.navigate("/sign-in");
    playHaptic("selection");
    mutation.mutate({ id: listingId, shouldSave: !isSaved });
  }

  return { isSaved, toggleSaved };
}
