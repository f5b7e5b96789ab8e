import { queryKeyRoots } from "@/api/query-keys";

const root = queryKeyRoots.listings;

export const listingQueryKeys = {
  getDetailKey: (listingId: string) => [...root, "detail", listingId],
  getSummaryKey: (listingId: string) => [...root, "summary", listingId],
  own: [...root, "own"],
  saved: [...root, "saved"],
  savedIds: [...root, "savedIds"],
};
