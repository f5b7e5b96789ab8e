import { useQuery } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { Species } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";

const CATALOG_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const NO_SPECIES: Species[] = [];

/** Returns the catalogue's species. The list is empty until the catalogue has loaded once on this device. */
export function useSpeciesList(): Species[] {
  const api = useApi();
  const catalogQuery = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeyRoots.catalog,
    queryFn: () => unwrapResponse(api.GET("/catalog")),
    staleTime: CATALOG_STALE_TIME_MS,
  });
  return catalogQuery.data?.species ?? NO_SPECIES;
}

/** Returns undefined if `speciesId` is free text. */
export function useSpecies(speciesId: string | null | undefined): Species | undefined {
  return useSpeciesList().find((species) => species.id === speciesId);
}

/** Returns the name of a catalogue species or the free text, and nothing while the catalogue is loading. */
export function useSpeciesName(speciesId: string, field: "name" | "shortName" = "name"): string {
  const speciesList = useSpeciesList();
  if (speciesList.length === 0) return "";
  return speciesList.find((species) => species.id === speciesId)?.[field] ?? speciesId;
}
