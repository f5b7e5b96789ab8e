import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

import { SignInScreen } from "@/components/accounts/sign-in-screen";
import { AccountContext, useOptionalAccount } from "@/hooks/accounts/use-account";

/** Shows Sign in instead of a screen that needs an account. The route stays, so a link never loses its destination. */
export function AccountGate({ isPublic, children }: { isPublic: boolean; children: ReactNode }) {
  const account = useOptionalAccount();
  const isFocused = useIsFocused();

  // The key discards a screen's state when the user changes.
  if (account || isPublic)
    return (
      <AccountContext key={account?.id} value={account}>
        {children}
      </AccountContext>
    );
  return isFocused && <SignInScreen />;
}
