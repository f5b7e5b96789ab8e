import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Account, SignInResult } from "@/api/schema";
import type { TokenStore } from "@/services/types";
import { deviceStorage } from "@/state/storage";

/** Why a sign-in by code is followed by the choice of a new password. */
export type PasswordPrompt = "forgotten" | "revoked";

interface AuthState {
  token: string | null;
  account: Account | null;
  passwordPrompt: PasswordPrompt | null;
}

const SIGNED_OUT_STATE: AuthState = { token: null, account: null, passwordPrompt: null };

export const useAuthStore = create<AuthState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: "account",
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
    // The token is persisted by the TokenStore.
    partialize: ({ account }) => ({ account }),
  }),
);

export function isSignedIn(userId: string): boolean {
  return useAuthStore.getState().account?.id === userId;
}

/** Signs the stored user in. The iOS keychain outlives an uninstall, so a token without an account is ignored. */
export function restoreAuthSession(tokenStore: TokenStore): void {
  const token = tokenStore.getToken();
  useAuthStore.setState(({ account }) => (token && account ? { token, account } : SIGNED_OUT_STATE));
}

export function startAuthSession(
  tokenStore: TokenStore,
  { token, user }: SignInResult,
  passwordPrompt: PasswordPrompt | null = null,
): void {
  tokenStore.setToken(token);
  useAuthStore.setState({ token, account: user, passwordPrompt });
}

export function dismissPasswordPrompt(): void {
  useAuthStore.setState({ passwordPrompt: null });
}

/** Leaves the user's queue and drafts on the device; `deleteUserState` removes them. */
export function endAuthSession(tokenStore: TokenStore): void {
  void tokenStore.deleteToken();
  useAuthStore.setState(SIGNED_OUT_STATE);
}

/** Stores a newer copy of the account. A response that arrives after its user signed out is ignored. */
export function updateAccount(account: Account): void {
  useAuthStore.setState((state) => (state.account?.id === account.id ? { account } : state));
}
