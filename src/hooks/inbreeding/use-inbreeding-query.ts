import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { InbreedingResult } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useWaitForRecordSync } from "@/hooks/breeding/use-record-sync";
import { useApi } from "@/hooks/use-api";

/** Sends the queued edits first, so that the server walks the pedigree that this device shows. */
export function useInbreedingQuery(firstAnimalId: string, secondAnimalId: string): UseQueryResult<InbreedingResult> {
  const api = useApi();
  const waitForRecordSync = useWaitForRecordSync();
  return useQuery({
    queryKey: [...queryKeyRoots.inbreeding, firstAnimalId, secondAnimalId],
    queryFn: async () => {
      await waitForRecordSync(firstAnimalId, secondAnimalId);
      return unwrapResponse(api.GET("/inbreeding", { params: { query: { firstAnimalId, secondAnimalId } } }));
    },
    // Another device or an import can change a pedigree without invalidating this query.
    staleTime: 0,
  });
}
