import { useAccount } from "@/hooks/accounts/use-account";
import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useUnsyncedEditCount } from "@/hooks/breeding/use-record-queue";
import { getQuota, type Quota, type QuotaKind } from "@/utils/membership/tier-limits";

/** The account's usage lacks unsynced edits, so animals are counted on the device while there are any. */
export function useQuota(kind: QuotaKind): Quota {
  const quota = getQuota(useAccount(), kind);
  const { activeCount } = useAnimalLimit();
  const hasUnsyncedEdits = useUnsyncedEditCount() > 0;
  return kind === "animals" && hasUnsyncedEdits ? { ...quota, count: activeCount } : quota;
}
