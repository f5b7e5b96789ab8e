import { queryKeyRoots } from "@/api/query-keys";
import type { ReviewEntry } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { invalidateQueryKeys } from "@/state/query-cache";

/** The reviews of a breeder, newest first. With `stars`, only those that give that many. */
export function useReviews(slug: string, stars?: number): PagedQuery<ReviewEntry> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeyRoots.reviews, slug, { stars }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET("/breeders/{slug}/reviews", { params: { path: { slug }, query: { cursor, stars } } })),
  });
}

/** Refetches every read with a review or a rating in it. */
export function invalidateRatings(): void {
  void invalidateQueryKeys(queryKeyRoots.reviews, queryKeyRoots.breeders, queryKeyRoots.listings);
}
