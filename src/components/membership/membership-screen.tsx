import { PlanChooser } from "@/components/membership/plan-chooser";
import { QueryError } from "@/components/ui/query-error";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { TileGrid } from "@/components/ui/tile-grid";
import { useMembershipOffer } from "@/hooks/membership/use-membership-offer";
import { t } from "@/i18n";
import type { MembershipNeed } from "@/utils/membership/tier-limits";

export function MembershipScreen({ need }: { need?: MembershipNeed }) {
  const { data: offer, error, refetch } = useMembershipOffer();
  return (
    <StackScreen title={t("membership.title")}>
      {offer ? (
        <PlanChooser offer={offer} need={need} />
      ) : (
        <ScrollContent>{error ? <QueryError error={error} onRetry={refetch} /> : <MembershipSkeleton />}</ScrollContent>
      )}
    </StackScreen>
  );
}

function MembershipSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={220} radius="card" />
      <TileGrid>
        <SkeletonBlock height={132} radius="card" />
        <SkeletonBlock height={132} radius="card" />
      </TileGrid>
      <SkeletonBlock height={260} radius="card" />
    </Skeleton>
  );
}
