import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { EggFigures } from "@/components/season/egg-figures";
import { EggIllustration } from "@/components/season/egg-illustration";
import { HeroCard } from "@/components/season/hero-card";
import { AppText } from "@/components/ui/app-text";
import { HStack, VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { colorTokens } from "@/constants/colors";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import type { IsoDate } from "@/utils/calendar-date";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { countEggs, type EggCounts } from "@/utils/season/egg-counts";
import { formatHatchCountdown, getHatchCountdown } from "@/utils/season/hatch-countdown";
import type { IncubatingClutch } from "@/utils/season/season-index";
import { formatPairName } from "@/utils/season/season-text";

function formatHeadline(clutch: IncubatingClutch | undefined, currentDate: IsoDate): string {
  if (!clutch) return t("season.hub.emptyTray");
  const countdown = getHatchCountdown(clutch.expectedHatch, currentDate);
  if (countdown.phase === "overdue") return t("season.hub.overdue");
  return countdown.remainingDays < 0 ? t("season.hub.anyDay") : formatHatchCountdown(countdown);
}

export function NextHatchCard({
  clutch,
  seasonCounts,
}: {
  clutch: IncubatingClutch | undefined;
  seasonCounts: EggCounts;
}) {
  const headline = formatHeadline(clutch, useCurrentDate());
  const eggCount = clutch ? countEggs([clutch]).incubating : 0;
  const detail = clutch
    ? joinWithDots(formatPairName(clutch.pairing), t("season.counts.eggs", { count: eggCount }))
    : t("season.hub.emptyTrayHint");

  return (
    <HeroCard>
      <Touchable
        aria-label={joinWithCommas(t("season.hub.nextHatch"), headline, detail)}
        onPress={() => router.navigate("/eggs")}
      >
        <HStack gap="xs">
          <VStack gap="xs" isFlexible>
            <AppText variant="overline" color="brand">
              {t("season.hub.nextHatch")}
            </AppText>
            <AppText variant="headline">{headline}</AppText>
            <AppText numberOfLines={2}>{detail}</AppText>
          </VStack>
          <EggIllustration width={46} />
          {eggCount > 1 && <EggIllustration width={46} />}
        </HStack>
      </Touchable>
      <View style={styles.divider} />
      <EggFigures counts={seasonCounts} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, opacity: 0.2, backgroundColor: colorTokens.dark.foreground },
});
