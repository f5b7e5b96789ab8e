import { useQueryClient } from "@tanstack/react-query";

import { queryKeyRoots } from "@/api/query-keys";
import { AccountSection, ActivitySection, SettingsSection, ShopSection } from "@/components/accounts/me-sections";
import { ProfileCard } from "@/components/accounts/profile/profile-card";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAccount } from "@/hooks/accounts/use-account";
import { t } from "@/i18n";

export function MeScreen() {
  const queryClient = useQueryClient();
  const { isBreeder } = useAccount();
  return (
    <TabScreen title={t("common.tabs.me")}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeyRoots.account })}>
        <ProfileCard />
        {isBreeder && <ShopSection />}
        <ActivitySection />
        <SettingsSection />
        <AccountSection />
      </ScrollContent>
    </TabScreen>
  );
}
