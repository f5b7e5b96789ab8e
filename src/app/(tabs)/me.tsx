import { TabScreen } from "@/components/ui/screen";
import { t } from "@/i18n";

export default function TabRoute() {
  return <TabScreen title={t("common.tabs.me")}>{null}</TabScreen>;
}
