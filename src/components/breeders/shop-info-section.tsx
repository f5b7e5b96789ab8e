import { openURL } from "expo-linking";
import { StyleSheet, View } from "react-native";

import type { Magazine } from "@/api/schema";
import { Paragraphs } from "@/components/breeders/paragraphs";
import { ContentSection } from "@/components/ui/content-section";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { showErrorToast } from "@/state/toast";
import { formatLink, getLinkIcon } from "@/utils/breeders/shop-links";

interface ShopInfoSectionProps {
  shop: Pick<Magazine, "city" | "offersPickup" | "offersShipping" | "policy" | "links">;
}

export function ShopInfoSection({ shop: { city, offersPickup, offersShipping, policy, links } }: ShopInfoSectionProps) {
  const hasContent = city || offersPickup || offersShipping || policy || links.length > 0;
  if (!hasContent) return null;

  return (
    <ContentSection isProminent title={t("breeders.shop.title")}>
      <RowGroup>
        {city ? <ListRow icon="location-outline" title={city} /> : null}
        {offersPickup && <ListRow icon="storefront-outline" title={t("breeders.shop.pickup")} />}
        {offersShipping && <ListRow icon="cube-outline" title={t("breeders.shop.shipping")} />}
        {links.map((url, index) => (
          <ListRow
            key={index}
            icon={getLinkIcon(url)}
            title={formatLink(url)}
            trailing={<Icon name="open-outline" size={16} color="mutedForeground" />}
            onPress={() => void openURL(url).catch(showErrorToast)}
          />
        ))}
        {policy ? (
          <View style={styles.policy}>
            <ContentSection title={t("breeders.shop.policy")}>
              <Paragraphs text={policy} />
            </ContentSection>
          </View>
        ) : null}
      </RowGroup>
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  policy: { paddingVertical: spacingScale.lg },
});
