import { useAccount } from "@/hooks/accounts/use-account";
import { useQueueEntries } from "@/hooks/breeding/use-record-queue";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { updateQueue } from "@/state/breeding/record-queue";
import { discardEntry, setDeliveryState, type QueueEntry } from "@/utils/breeding/mutation-queue";

interface RejectedEdit {
  retryEdit: () => void;
  confirmDiscard: () => Promise<void>;
}

export function useRejectedEdit(entry: QueueEntry): RejectedEdit {
  const account = useAccount();
  const queueEntries = useQueueEntries();
  const { confirmAction } = useServices();

  async function confirmDiscard(): Promise<void> {
    const dependentCount = queueEntries.length - discardEntry(queueEntries, entry).length - 1;
    const isConfirmed = await confirmAction({
      title: t("breeding.edits.discardTitle"),
      message: t("breeding.edits.discardMessage", { count: dependentCount }),
      confirmLabel: t("breeding.edits.discard"),
      isDestructive: true,
    });
    if (isConfirmed) updateQueue(account.id, (entries) => discardEntry(entries, entry));
  }

  return {
    retryEdit: () => updateQueue(account.id, (entries) => setDeliveryState(entries, entry.id, { status: "pending" })),
    confirmDiscard,
  };
}
