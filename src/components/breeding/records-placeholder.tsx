import type { ReactNode } from "react";

import { QueryError } from "@/components/ui/query-error";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";

/** Shows `skeleton` or the error until this device has synced once, and `children` from then on. */
export function RecordsPlaceholder({ skeleton, children }: { skeleton?: ReactNode; children?: ReactNode }) {
  const { isLoaded, error, refreshRecords } = useRecordsQuery();
  if (isLoaded) return children;
  if (error) return <QueryError error={error} onRetry={refreshRecords} />;
  return skeleton ?? <RowsSkeleton />;
}
