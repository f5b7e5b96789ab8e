import { router } from "expo-router";
import type { ReactNode } from "react";

import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { useAccount } from "@/hooks/accounts/use-account";
import { t } from "@/i18n";

/** A link or an old notification can lead a keeper to a breeder's screen, whose every write the server would refuse. */
export function BreederGate({ children }: { children: ReactNode }) {
  if (useAccount().isBreeder) return children;
  return (
    <NotFoundScreen
      title={t("accounts.breederOnly.title")}
      message={t("accounts.breederOnly.message")}
      action={{ label: t("accounts.profile.title"), onPress: () => router.navigate("/settings/profile") }}
    />
  );
}
