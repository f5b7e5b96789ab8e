import Constants from "expo-constants";
import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { StyleSheet } from "react-native";

import appIcon from "@/assets/icon.png";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { showErrorToast } from "@/state/toast";

const DATA_LICENSE_URL = "https://creativecommons.org/licenses/by/4.0/";

export function AppInfoScreen() {
  return (
    <StackScreen title={t("accounts.about.title")}>
      <ScrollContent>
        <VStack gap="sm" align="center" style={styles.header}>
          <Image alt="" source={appIcon} style={styles.icon} />
          <AppText variant="screenTitle">{t("accounts.appName")}</AppText>
          <AppText variant="numeric" color="mutedForeground">
            {t("accounts.about.version", { version: Constants.expoConfig?.version })}
          </AppText>
          <AppText color="mutedForeground" align="center">
            {t("accounts.about.name")}
          </AppText>
        </VStack>
        <ContentSection title={t("accounts.about.data")}>
          <RowGroup>
            <ListRow icon="map-outline" title="GeoNames" subtitle={t("accounts.about.geonames")} />
            <ListRow icon="color-palette-outline" title="Geck Inspect" subtitle={t("accounts.about.geckInspect")} />
            <ListRow
              icon="document-text-outline"
              title={t("accounts.about.readLicense")}
              subtitle={t("accounts.about.dataLicense")}
              trailing={<Icon name="open-outline" size={16} color="mutedForeground" />}
              onPress={() => void openURL(DATA_LICENSE_URL).catch(showErrorToast)}
            />
          </RowGroup>
        </ContentSection>
        <ContentSection title={t("accounts.about.fonts")}>
          <RowGroup>
            <ListRow
              icon="text-outline"
              title="Solway, Figtree, Space Mono"
              subtitle={t("accounts.about.fontLicense")}
            />
            <ListRow icon="shapes-outline" title="Ionicons" subtitle={t("accounts.about.iconLicense")} />
          </RowGroup>
        </ContentSection>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacingScale.lg },
  icon: { width: 88, height: 88, borderRadius: radiusScale.card },
});
