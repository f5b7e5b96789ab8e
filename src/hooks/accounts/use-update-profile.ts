import type { Account, AccountUpdate } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useStoreAccount } from "@/hooks/accounts/use-account";
import { useApi } from "@/hooks/use-api";

export function useUpdateProfile(): (body: AccountUpdate) => Promise<Account> {
  const api = useApi();
  const storeAccount = useStoreAccount();
  return async (body) => {
    const account = await unwrapResponse(api.PATCH("/me", { body }));
    await storeAccount(account);
    return account;
  };
}
