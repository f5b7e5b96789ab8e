import { queryKeyRoots } from "@/api/query-keys";
import type { ListingSummary } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";

export function getBreederListingsKey(slug: string): string[] {
  return [...queryKeyRoots.listings, "breeder", slug];
}

/** The available listings of a breeder, newest first. */
export function useBreederListings(slug: string): PagedQuery<ListingSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: getBreederListingsKey(slug),
    fetchPage: (cursor) =>
      unwrapResponse(api.GET("/breeders/{slug}/listings", { params: { path: { slug }, query: { cursor } } })),
  });
}
