import type { QueryKey } from "@tanstack/react-query";

import { queryClient } from "@/state/query-cache";

/** Refetches after a socket event. Invalidation alone keeps a first fetch whose response can predate the event. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
