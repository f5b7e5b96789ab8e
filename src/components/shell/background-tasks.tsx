import { AccountContext, useAccountRefresh, useOptionalAccount } from "@/hooks/accounts/use-account";
import { useRecordSync } from "@/hooks/breeding/use-record-sync";
import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { useChatDelivery } from "@/hooks/chat/use-chat-delivery";
import { useLocalPhotoCleanup } from "@/hooks/media/use-local-photo-cleanup";
import { useNotificationDelivery } from "@/hooks/notifications/use-notification-delivery";
import { useConnectionRecovery } from "@/hooks/use-connection-recovery";

/** Work that goes on whichever screen is open. */
export function BackgroundTasks() {
  const account = useOptionalAccount();
  useConnectionRecovery();
  // Loads the catalogue at launch, so that the editors have it offline.
  useSpeciesList();

  return (
    account && (
      <AccountContext value={account}>
        <SignedInTasks key={account.id} />
      </AccountContext>
    )
  );
}

function SignedInTasks() {
  useAccountRefresh();
  useLocalPhotoCleanup();
  useRecordSync();
  useChatDelivery();
  useNotificationDelivery();
  return null;
}
