import { useMutation } from "@tanstack/react-query";

import { unwrapResponse } from "@/api/unwrap-response";
import { useClearDevice } from "@/hooks/accounts/use-sign-out";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";

interface AccountDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
  error: Error | null;
}

export function useAccountDeletion(): AccountDeletion {
  const api = useApi();
  const { confirmAction } = useServices();
  const clearDevice = useClearDevice();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => unwrapResponse(api.DELETE("/me")),
    onSuccess: () => {
      clearDevice();
      showToast({ text: t("accounts.deletion.done") });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("accounts.deletion.confirmTitle"),
      message: t("accounts.deletion.confirmMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { confirmDeletion, isDeleting: isPending, error };
}
