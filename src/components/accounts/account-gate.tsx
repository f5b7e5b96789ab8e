import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

import { ProfileSetupScreen } from "@/components/accounts/profile/profile-setup-screen";
import { NewPasswordScreen } from "@/components/accounts/sign-in/new-password-screen";
import { SignInScreen } from "@/components/accounts/sign-in/sign-in-screen";
import { AccountContext, useOptionalAccount } from "@/hooks/accounts/use-account";
import { useAuthStore } from "@/state/auth-store";

/**
 * Shows Sign in, and the steps after it, instead of a screen that needs an account. The route stays, so a link never
 * loses its destination.
 */
export function AccountGate({ isPublic, children }: { isPublic: boolean; children: ReactNode }) {
  const account = useOptionalAccount();
  const passwordPrompt = useAuthStore((state) => state.passwordPrompt);
  const isFocused = useIsFocused();

  function renderScreen(): ReactNode {
    if (!account) return isPublic ? children : isFocused && <SignInScreen />;
    if (passwordPrompt) return isFocused && <NewPasswordScreen reason={passwordPrompt} />;
    if (account.displayName === "") return isFocused && <ProfileSetupScreen />;
    return children;
  }

  // The key discards a screen's state when the user changes.
  return (
    <AccountContext key={account?.id} value={account}>
      {renderScreen()}
    </AccountContext>
  );
}
