import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { CityMatches } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

export function useCitySearch(text: string): UseQueryResult<CityMatches> {
  const api = useApi();
  const query = useDebouncedValue(text);
  return useQuery({
    queryKey: [...queryKeyRoots.cities, query],
    queryFn: () => unwrapResponse(api.GET("/cities", { params: { query: { query } } })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
