import { useQuery } from "@tanstack/react-query";
import { createContext, use } from "react";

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

/** Keeps the stored account current. Invalidate `queryKeyRoots.account` after a write that changes its usage or tier. */
export function useAccountRefresh(): void {
  const api = useApi();
  useQuery({
    queryKey: queryKeyRoots.account,
    queryFn: async () => {
      const account = await unwrapResponse(api.GET("/me"));
      updateAccount(account);
      return account;
    },
  });
}
