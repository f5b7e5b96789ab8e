import { router } from "expo-router";

import { Notice } from "@/components/ui/notice";
import { useUnsyncedEntries } from "@/hooks/breeding/use-record-queue";
import { useSustainedFlag } from "@/hooks/use-sustained-flag";
import { t } from "@/i18n";

/** Longer than a save takes on a working connection, so that the notice does not flash after each one. */
const PENDING_NOTICE_DELAY_MS = 1_500;

/** Counts the edits that the server does not have, and leads to their list. */
export function PendingEditsNotice() {
  const entries = useUnsyncedEntries();
  const isDelayed = useSustainedFlag(entries.length > 0, PENDING_NOTICE_DELAY_MS);
  const rejectedCount = entries.filter((entry) => entry.status === "rejected").length;
  const action = { label: t("breeding.sync.review"), onPress: () => router.navigate("/pending-edits") };

  if (rejectedCount > 0) {
    return (
      <Notice tone="destructive" text={t("breeding.sync.rejectedCount", { count: rejectedCount })} action={action} />
    );
  }
  if (!isDelayed) return null;
  const text = t("breeding.sync.pendingCount", { count: entries.length });
  return <Notice tone="neutral" icon="cloud-upload-outline" text={text} action={action} />;
}
