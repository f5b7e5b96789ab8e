import { hasErrorCode } from "@/api/api-error";
import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { InbreedingReport } from "@/components/inbreeding/inbreeding-report";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { EmptyMessage } from "@/components/ui/empty-message";
import { QueryError } from "@/components/ui/query-error";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { useInbreedingQuery } from "@/hooks/inbreeding/use-inbreeding-query";
import { t } from "@/i18n";
import { useConnectionStore } from "@/state/connection-store";
import type { AnimalPair } from "@/utils/inbreeding/kinship";

export function PairCheck({ pair }: { pair: AnimalPair }) {
  const { data: result, error, refetch } = useInbreedingQuery(pair.first.id, pair.second.id);

  // The membership expired after the account was last refreshed.
  if (hasErrorCode(error, "tier_required")) return <TierLimitMessage reason="inbreeding" />;
  if (result) return <InbreedingReport result={result} pair={pair} />;
  return (
    <>
      <PendingEditsNotice />
      <ReportPlaceholder error={error} onRetry={refetch} />
    </>
  );
}

function ReportPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const isOnline = useConnectionStore((state) => state.isOnline);
  if (!isOnline) {
    return (
      <EmptyMessage
        icon="cloud-offline-outline"
        title={t("inbreeding.offline.title")}
        message={t("inbreeding.offline.message")}
      />
    );
  }
  if (error) return <QueryError error={error} onRetry={onRetry} />;
  return (
    <Skeleton>
      <SkeletonBlock height={156} radius="card" />
      <SkeletonBlock width="60%" height={22} />
      <SkeletonBlock height={178} radius="card" />
    </Skeleton>
  );
}
