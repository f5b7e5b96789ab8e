import type { ComponentProps, ReactNode } from "react";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { BackButton, ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";

type RecordFallbackScreenProps = ComponentProps<typeof NotFoundScreen> & { skeleton?: ReactNode };

/** For a record that this device lacks, which counts as not found only once the device has synced. */
export function RecordFallbackScreen({ skeleton, ...notFoundProps }: RecordFallbackScreenProps) {
  const { isLoaded } = useRecordsQuery();
  if (isLoaded) return <NotFoundScreen {...notFoundProps} />;
  return (
    <ScreenFrame header={<BackButton />}>
      <ScrollContent>
        <RecordsPlaceholder skeleton={skeleton} />
      </ScrollContent>
    </ScreenFrame>
  );
}
