import { Image } from "expo-image";
import { router } from "expo-router";

import { useAccount } from "@/hooks/accounts/use-account";
import { useUnsyncedEditCount } from "@/hooks/breeding/use-record-queue";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import type { Confirmation } from "@/services/types";
import { endAuthSession } from "@/state/auth-store";
import { deleteUnreferencedPhotos } from "@/state/media/local-photos";
import { deleteUserState } from "@/state/user-store";

function buildConfirmation(unsyncedEditCount: number): Confirmation {
  if (unsyncedEditCount === 0) {
    return {
      title: t("accounts.signOut.title"),
      message: t("accounts.signOut.message"),
      confirmLabel: t("accounts.signOut.action"),
    };
  }
  return {
    title: t("accounts.signOut.unsyncedTitle", { count: unsyncedEditCount }),
    message: t("accounts.signOut.unsyncedMessage"),
    confirmLabel: t("accounts.signOut.confirmUnsynced"),
    isDestructive: true,
  };
}

/** Returns the function that removes the user's token, records, drafts and photos from the device. */
export function useClearDevice(): () => void {
  const { tokenStore, files } = useServices();
  const userId = useAccount().id;
  return () => {
    if (router.canDismiss()) router.dismissAll();
    endAuthSession(tokenStore);
    deleteUserState(userId);
    deleteUnreferencedPhotos(files, userId);
    void Promise.allSettled([Image.clearDiskCache()]);
  };
}

/** Returns the function that signs out after a confirmation. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { confirmAction } = useServices();
  const unsyncedEditCount = useUnsyncedEditCount();
  const clearDevice = useClearDevice();
  return async () => {
    if (!(await confirmAction(buildConfirmation(unsyncedEditCount)))) return;
    clearDevice();
    // Offline the server's session stays until it expires, but the only copy of its token is gone.
    await Promise.allSettled([api.POST("/auth/sign-out")]);
  };
}
