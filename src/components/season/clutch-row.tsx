import { router } from "expo-router";
import { View } from "react-native";

import { SyncBadge } from "@/components/breeding/sync-badge";
import { EggIllustration } from "@/components/season/egg-illustration";
import { CountdownBadge } from "@/components/season/incubation-progress";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useClutchCaption } from "@/hooks/season/use-clutch-caption";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { countEggs } from "@/utils/season/egg-counts";
import { isIncubatingClutch, type LinkedClutch } from "@/utils/season/season-index";
import { formatClutchName, formatPairName } from "@/utils/season/season-text";

const PREVIEW_EGG_COUNT = 2;

interface ClutchRowProps {
  clutch: LinkedClutch;
  /** The screen names the pair already, so the title is the clutch's name. */
  isWithinPairing?: boolean;
}

export function ClutchRow({ clutch, isWithinPairing }: ClutchRowProps) {
  const styles = useStyles();
  const title = isWithinPairing ? formatClutchName(clutch) : formatPairName(clutch.pairing);
  const caption = useClutchCaption(clutch, { hasName: !isWithinPairing });
  const { laid, incubating, hatched } = countEggs([clutch]);
  const result =
    incubating > 0
      ? t("season.counts.incubating", { count: incubating })
      : t("season.counts.hatchedOfLaid", { hatchedCount: hatched, laidCount: laid });

  return (
    <Touchable
      aria-label={joinWithCommas(title, caption, result)}
      onPress={() => router.navigate(`/clutches/${clutch.id}`)}
      style={styles.row}
    >
      <View style={styles.preview}>
        {clutch.eggs.slice(0, PREVIEW_EGG_COUNT).map((egg) => (
          <EggIllustration key={egg.index} status={egg.status} width={30} />
        ))}
        {laid > PREVIEW_EGG_COUNT && (
          <View style={styles.eggCount}>
            <Badge label={String(laid)} />
          </View>
        )}
      </View>
      <VStack gap="xs" isFlexible>
        <HStack gap="xs" justify="space-between" style={styles.titleLine}>
          <AppText variant="emphasis" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <SyncBadge recordId={clutch.id} />
          {isIncubatingClutch(clutch) ? <CountdownBadge clutch={clutch} /> : <Badge label={result} tone="neutral" />}
        </HStack>
        <AppText variant="caption" color="mutedForeground">
          {caption}
        </AppText>
      </VStack>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacingScale.md, paddingVertical: spacingScale.md },
  preview: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    width: 70,
    height: 54,
    borderRadius: radiusScale.thumbnail,
    backgroundColor: colors.muted,
  },
  eggCount: { position: "absolute", right: -spacingScale.xs, bottom: -spacingScale.xs },
  titleLine: { flexWrap: "wrap" },
  title: { flexShrink: 1 },
}));
