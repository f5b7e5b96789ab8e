import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";

import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { TextButton } from "@/components/ui/text-button";
import { Touchable } from "@/components/ui/touchable";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatMorphList } from "@/utils/breeding/record-text";
import { joinWithCommas } from "@/utils/join-text";
import type { LinkedClutch } from "@/utils/season/season-index";
import { listLatestHatchlings } from "@/utils/season/season-summary";

const MAX_HATCHLING_COUNT = 10;
const PHOTO_SIZE = 104;

export function LatestHatchlings({ clutches, onSeeAll }: { clutches: LinkedClutch[]; onSeeAll?: () => void }) {
  const hatchlings = listLatestHatchlings(clutches).slice(0, MAX_HATCHLING_COUNT);
  if (hatchlings.length === 0) return null;

  return (
    <ContentSection
      isProminent
      title={t("season.hub.hatchlings")}
      accessory={onSeeAll && <TextButton label={t("season.hub.seeAll")} onPress={onSeeAll} />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {hatchlings.map(({ id, name, morphs, photos }) => (
          <Touchable
            key={id}
            aria-label={joinWithCommas(name, formatMorphList(morphs))}
            onPress={() => router.navigate(`/animals/${id}`)}
            style={styles.item}
          >
            <Thumbnail photo={photos[0]} size={PHOTO_SIZE} />
            <AppText variant="control" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="caption" color="mutedForeground" numberOfLines={1}>
              {formatMorphList(morphs)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  content: { gap: spacingScale.sm, paddingHorizontal: SCREEN_MARGIN },
  item: { width: PHOTO_SIZE },
  name: { marginTop: spacingScale.xs },
});
