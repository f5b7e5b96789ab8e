import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import type { NotificationToggles } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { useApi } from "@/hooks/use-api";
import { PERSISTED_QUERY_OPTIONS } from "@/state/query-cache";
import { showErrorToast } from "@/state/toast";

const TOGGLES_QUERY_KEY = [...queryKeyRoots.notifications, "toggles"];

interface ToggleChange {
  name: keyof NotificationToggles;
  isOn: boolean;
}

export function useTogglesQuery(): UseQueryResult<NotificationToggles> {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: TOGGLES_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET("/me/notification-prefs")),
  });
}

/** Returns the function that shows a change at once, saves it, and reverts it if the save fails. */
export function useChangeToggle(): (change: ToggleChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();

  function cacheToggle({ name, isOn }: ToggleChange): void {
    queryClient.setQueryData<NotificationToggles>(
      TOGGLES_QUERY_KEY,
      (toggles) => toggles && { ...toggles, [name]: isOn },
    );
  }

  const { mutate } = useMutation({
    // Mutations of one scope run in order, so the last of several quick taps wins.
    scope: { id: "notification-toggles" },
    mutationFn: ({ name, isOn }: ToggleChange) =>
      unwrapResponse(api.PATCH("/me/notification-prefs", { body: { [name]: isOn } })),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: TOGGLES_QUERY_KEY });
      cacheToggle(change);
      if (change.isOn) void requestPushPermission();
    },
    onError(error, { name, isOn }) {
      cacheToggle({ name, isOn: !isOn });
      showErrorToast(error);
    },
  });
  return mutate;
}
