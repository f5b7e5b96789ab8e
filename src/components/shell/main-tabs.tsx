import { useAccount } from "@/hooks/accounts/use-account";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";

export function MainTabs() {
  const { TabNavigator } = useServices();
  const { isBreeder } = useAccount();
  return (
    <TabNavigator
      tabs={[
        { name: "index", label: t("common.tabs.discover") },
        { name: "today", label: t("common.tabs.today") },
        { name: "lounge", label: t("common.tabs.lounge") },
        { name: "breeding", label: t("common.tabs.breeding"), isHidden: !isBreeder },
        { name: "me", label: t("common.tabs.me") },
      ]}
    />
  );
}
