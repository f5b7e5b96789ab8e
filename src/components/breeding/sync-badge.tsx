import { Badge } from "@/components/ui/badge";
import { useRecordSyncStatus } from "@/hooks/breeding/use-record-queue";
import { t } from "@/i18n";
import { useConnectionStore } from "@/state/connection-store";

/** Marks a record that has edits only on this device. Online, a pending edit is sent too soon to be worth a badge. */
export function SyncBadge({ recordId }: { recordId: string }) {
  const status = useRecordSyncStatus(recordId);
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (status === "rejected")
    return <Badge tone="destructive" icon="alert-circle" label={t("breeding.sync.rejected")} />;
  if (status === "synced" || isOnline) return null;
  return <Badge tone="accent" icon="cloud-upload-outline" label={t("breeding.sync.pending")} />;
}
