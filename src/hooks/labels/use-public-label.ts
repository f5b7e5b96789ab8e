import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { PublicLabel } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";

export function usePublicLabelQuery(recordId: string): UseQueryResult<PublicLabel> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeyRoots.listings, "label", recordId],
    queryFn: () => unwrapResponse(api.GET("/labels/{id}", { params: { path: { id: recordId } } })),
  });
}
