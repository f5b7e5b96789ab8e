import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { queryKeyRoots } from "@/api/query-keys";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAccount } from "@/hooks/accounts/use-account";
import { useApi } from "@/hooks/use-api";
import { getConfirmedRecordStore } from "@/state/breeding/confirmed-records";
import { pullRecordChanges } from "@/state/breeding/record-sync";

interface RecordsQuery {
  /** False until the first sync on this device. */
  isLoaded: boolean;
  error: Error | null;
  refreshRecords: () => Promise<unknown>;
}

/** Keeps the confirmed records current. `useBreedingRecords` reads them. */
export function useRecordsQuery(): RecordsQuery {
  const api = useApi();
  const account = useAccount();
  const isLoaded = useStore(getConfirmedRecordStore(account.id), (state) => state.revision !== null);
  const { error, refetch } = useQuery({
    // Under the account's root: a write elsewhere that changes its usage, such as a sale, also changes records.
    queryKey: [...queryKeyRoots.account, "records"],
    queryFn: () => pullRecordChanges(account.id, (query) => unwrapResponse(api.GET("/records", { params: { query } }))),
  });
  return { isLoaded, error, refreshRecords: () => refetch() };
}
