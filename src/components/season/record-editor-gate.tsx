import type { ReactNode } from "react";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { OverLimitBanner } from "@/components/membership/over-limit-banner";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAnimalLimit } from "@/hooks/breeding/use-animal-limit";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";

/** Shows the editor in `children` once the records are loaded, unless a downgrade has made them read-only. */
export function RecordEditorGate({ title, children }: { title: string; children: ReactNode }) {
  const { isLoaded } = useRecordsQuery();
  const { isOverLimit } = useAnimalLimit();
  if (isLoaded && !isOverLimit) return children;

  return (
    <StackScreen isEditor title={title}>
      <ScrollContent>
        <RecordsPlaceholder>
          <OverLimitBanner kind="animals" />
          <TierLimitMessage reason="animals" />
        </RecordsPlaceholder>
      </ScrollContent>
    </StackScreen>
  );
}
