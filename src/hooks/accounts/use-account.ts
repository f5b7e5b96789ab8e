import { useQuery, useQueryClient } from "@tanstack/react-query";
import { getCalendars } from "expo-localization";
import { createContext, use } from "react";

import type { ApiClient } from "@/api/client";
import { queryKeyRoots } from "@/api/query-keys";
import type { Account } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import { updateAccount, useAuthStore } from "@/state/auth-store";

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user. Screens that also open while signed out call `useOptionalAccount`. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount was called while signed out");
  return account;
}

export function useOptionalAccount(): Account | null {
  return useAuthStore((state) => state.account);
}

/** Egg reminders use the server's copy of the time zone. The next refresh repeats a failed update. */
async function syncTimeZone(api: ApiClient, account: Account): Promise<void> {
  const { timeZone } = getCalendars()[0];
  if (timeZone && timeZone !== account.timeZone) await Promise.allSettled([api.PATCH("/me", { body: { timeZone } })]);
}

/** Keeps the stored account current. Invalidate `queryKeyRoots.account` after a write that changes its usage or tier. */
export function useAccountRefresh(): void {
  const api = useApi();
  useQuery({
    queryKey: queryKeyRoots.account,
    queryFn: async ({ signal }) => {
      const account = await unwrapResponse(api.GET("/me"));
      // A write cancels this query, whose response is then older than the stored account.
      if (!signal.aborted) updateAccount(account);
      await syncTimeZone(api, account);
      return account;
    },
  });
}

/** Returns the function that stores the account from a write, and refetches whatever shows its name or tier. */
export function useStoreAccount(): (account: Account) => Promise<void> {
  const queryClient = useQueryClient();
  return async (account) => {
    await queryClient.cancelQueries({ queryKey: queryKeyRoots.account, exact: true });
    updateAccount(account);
    void queryClient.invalidateQueries();
  };
}
