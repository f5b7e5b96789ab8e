import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type InfiniteData, type QueryKey } from "@tanstack/react-query";
import type { PersistQueryClientOptions } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { isTransientError } from "@/api/api-error";
import { useAuthStore } from "@/state/auth-store";
import { deviceStorage } from "@/state/storage";

const STALE_TIME_MS = 30_000;

/** Spread into a query whose data must show at launch, also offline. Its key must have few values. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A request without a network fails and shows Retry, instead of pausing behind a skeleton.
      networkMode: "always",
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    mutations: { networkMode: "always" },
  },
});

export async function invalidateQueryKeys(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** A launch refetches every restored page, one after another, so a paged list is stored with its first page only. */
function dropLaterPages(data: unknown): unknown {
  return isInfiniteData(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({ storage: deviceStorage, key: "query-cache" }),
  maxAge: Infinity,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    serializeData: dropLaterPages,
    shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY_OPTIONS.gcTime } } },
};

// No user sees the responses of the previous one.
useAuthStore.subscribe((state, previousState) => {
  if (state.account?.id === previousState.account?.id) return;
  queryClient.clear();
  void persistOptions.persister.removeClient();
});
