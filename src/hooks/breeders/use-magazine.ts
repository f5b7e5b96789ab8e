import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { Magazine } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { getBreederListingsKey } from "@/hooks/breeders/use-breeder-listings";
import { useApi } from "@/hooks/use-api";
import { invalidateQueryKeys, PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";

const MAGAZINES_KEY = [...queryKeyRoots.breeders, "magazine"];

export function useMagazine(slug: string): UseQueryResult<Magazine> {
  const api = useApi();
  const isOwner = useOptionalAccount()?.slug === slug;
  return useQuery({
    queryKey: [...MAGAZINES_KEY, slug],
    queryFn: () => unwrapResponse(api.GET("/breeders/{slug}", { params: { path: { slug } } })),
    // The owner's QR card must open in an expo hall without reception.
    ...(isOwner && PERSISTED_QUERY_OPTIONS),
  });
}

/** Refetches the page, the listings and the reviews of `slug`. */
export function refreshMagazine(slug: string): Promise<void> {
  // Every magazine, because the open one may be cached under a former slug.
  return invalidateQueryKeys(MAGAZINES_KEY, getBreederListingsKey(slug), [...queryKeyRoots.reviews, slug]);
}
