import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { Membership, Tier } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import type { Plan } from "@/services/billing";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";

export interface MembershipOffer extends Membership {
  plans: Plan[];
  storeTier: Tier;
}

/** Combines the limits from the server with the prices from the store. */
export function useMembershipOffer(): UseQueryResult<MembershipOffer> {
  const api = useApi();
  const { billing } = useServices();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: queryKeyRoots.membership,
    queryFn: async () => {
      const [membership, plans, storeTier] = await Promise.all([
        unwrapResponse(api.GET("/membership")),
        billing.getPlans(),
        billing.currentTier(),
      ]);
      return { ...membership, plans, storeTier };
    },
  });
}
