import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { SearchSuggestions } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { useDebouncedValue } from "@/hooks/use-debounced-value";

const NO_SUGGESTIONS: SearchSuggestions = { species: [], morphs: [], shops: [] };

/** A failed request gives no suggestions, because the typed text can still be submitted. */
export function useSearchSuggestions(text: string): SearchSuggestions {
  const api = useApi();
  const query = useDebouncedValue(text);
  const suggestionsQuery = useQuery({
    queryKey: [...queryKeyRoots.listings, "suggestions", query],
    queryFn: () => unwrapResponse(api.GET("/listings/suggestions", { params: { query: { query } } })),
    placeholderData: keepPreviousData,
  });
  return suggestionsQuery.data ?? NO_SUGGESTIONS;
}
