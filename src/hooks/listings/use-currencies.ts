import { queryKeyRoots } from "@/api/query-keys";
import type { Currency } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";

export function useCurrencies(): PagedQuery<Currency> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeyRoots.catalog, "currencies"],
    fetchPage: () => unwrapResponse(api.GET("/currencies")),
    staleTime: Infinity,
  });
}
