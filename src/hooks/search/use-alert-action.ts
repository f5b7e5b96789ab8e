import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { hasErrorCode } from "@/api/api-error";
import { getErrorText } from "@/api/error-text";
import { queryKeyRoots } from "@/api/query-keys";
import { unwrapResponse } from "@/api/unwrap-response";
import { useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { useSavedSearches } from "@/hooks/search/use-saved-searches";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { applyCurrencyRule, areFiltersEqual, NO_FILTERS, type SearchFilters } from "@/utils/search/filters";

interface AlertAction {
  label: string;
  icon: "notifications" | "notifications-outline";
  isPending: boolean;
  onPress: () => void;
}

export const manageSearchesAction = {
  label: t("search.alert.manage"),
  onPress: () => router.navigate("/saved-searches"),
};

/** Returns the button that saves `shownFilters` as an alert, or opens the saved searches once that alert is on. */
export function useAlertAction(shownFilters: SearchFilters): AlertAction {
  const api = useApi();
  const queryClient = useQueryClient();
  const requestPushPermission = useRequestPushPermission();
  // An alert has no sort, so it drops a currency that only the sort needed.
  const filters = applyCurrencyRule(shownFilters, "newest", null);
  const isAlertOn = useSavedSearches().data?.some(
    (search) => search.isEnabled && areFiltersEqual({ ...NO_FILTERS, ...search.filters }, filters),
  );

  const { mutate, isPending } = useMutation({
    mutationFn: () => unwrapResponse(api.POST("/saved-searches", { body: { filters } })),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: queryKeyRoots.savedSearches });
      showToast({ text: t("search.alert.created"), action: manageSearchesAction });
      void requestPushPermission();
    },
    onError: (error) => {
      const isAtLimit = hasErrorCode(error, "saved_search_limit_exceeded");
      showToast({ text: getErrorText(error), isError: true, action: isAtLimit ? manageSearchesAction : undefined });
    },
  });

  if (isAlertOn) return { ...manageSearchesAction, label: t("search.alert.isOn"), icon: "notifications", isPending };
  return { label: t("search.alert.create"), icon: "notifications-outline", isPending, onPress: () => mutate() };
}
