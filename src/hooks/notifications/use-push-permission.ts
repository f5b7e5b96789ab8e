import { useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import { useServices } from "@/hooks/use-services";
import type { PushPermission } from "@/services/push";

const PERMISSION_QUERY_KEY = [...queryKeyRoots.notifications, "permission"];

/** Returns the system's permission, or undefined until it has been read. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  // The user can change it in the system's settings whenever the app is in the background.
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: push.getPermission, refetchOnWindowFocus: "always" }).data;
}

/** Returns the function to call when notifications become useful. It prompts only if the system still allows that. */
export function useRequestPushPermission(): () => Promise<void> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    if ((await push.getPermission()) !== "undetermined") return;
    queryClient.setQueryData(PERMISSION_QUERY_KEY, await push.requestPermission());
  };
}
