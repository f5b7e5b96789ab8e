import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { queryKeyRoots } from "@/api/query-keys";
import { unwrapResponse } from "@/api/unwrap-response";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import type { ReportTarget } from "@/hooks/moderation/use-report-form";
import { useApi } from "@/hooks/use-api";
import { useDisclosure, type Disclosure } from "@/hooks/use-disclosure";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showErrorToast, showToast } from "@/state/toast";

interface ModerationAction {
  label: string;
  description?: string;
  icon: "flag-outline" | "eye-off-outline";
  isDestructive?: boolean;
  onPress: () => void;
}

interface ModerationActions {
  /** Spread into the `actions` of an ActionSheet. */
  actions: (ModerationAction | false)[];
  /** Spread into a ReportSheet. */
  reportSheet: ReportTarget & Disclosure;
}

function useHideAction(target: ReportTarget): ModerationAction | false {
  const api = useApi();
  const queryClient = useQueryClient();
  const { confirmAction } = useServices();
  const isEditor = useOptionalAccount()?.isEditor === true;
  const { data: openCase } = useQuery({
    queryKey: [...queryKeyRoots.moderation, target],
    queryFn: () => unwrapResponse(api.GET("/moderation/open-case", { params: { query: target } })),
    enabled: isEditor && target.targetId !== "",
    staleTime: 0,
  });
  const hideMutation = useMutation({
    mutationFn: (caseId: string) =>
      unwrapResponse(api.POST("/moderation/cases/{id}/hide", { params: { path: { id: caseId } } })),
    onSuccess: () => {
      showToast({ text: t("moderation.hidden") });
      // A hidden user disappears from the reads of every feature.
      void queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });

  async function confirmAndHide(caseId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("moderation.hideTitle"),
      message: t("moderation.hideMessage"),
      confirmLabel: t("moderation.hide"),
      isDestructive: true,
    });
    if (isConfirmed) hideMutation.mutate(caseId);
  }

  if (!openCase?.caseId) return false;
  const { caseId, reportCount } = openCase;
  return {
    label: t("moderation.hide"),
    description: t("moderation.reportCount", { count: reportCount }),
    icon: "eye-off-outline",
    isDestructive: true,
    onPress: () => void confirmAndHide(caseId),
  };
}

/** Returns Report unless the user is `ownerId`, and Hide if the user is an editor and the item has open reports. */
export function useModerationActions({ ownerId, ...target }: ReportTarget & { ownerId: string }): ModerationActions {
  const account = useOptionalAccount();
  const reportDisclosure = useDisclosure();
  const hideAction = useHideAction(target);
  const reportAction: ModerationAction = {
    label: t(`moderation.report.${target.targetType}`),
    icon: "flag-outline",
    onPress: account ? reportDisclosure.onOpen : () => router.navigate("/sign-in"),
  };
  return {
    actions: [account?.id !== ownerId && reportAction, hideAction],
    reportSheet: { ...target, ...reportDisclosure },
  };
}
