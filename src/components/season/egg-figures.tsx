import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { HStack } from "@/components/ui/stack";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { formatNumber } from "@/utils/number-text";
import { calculateHatchRate, type EggCounts } from "@/utils/season/egg-counts";

export function EggFigures({ counts }: { counts: EggCounts }) {
  const hatchRate = calculateHatchRate(counts);
  const figures = [
    { label: t("season.figures.laid"), value: formatNumber(counts.laid) },
    { label: t("season.figures.incubating"), value: formatNumber(counts.incubating) },
    { label: t("season.figures.hatched"), value: formatNumber(counts.hatched) },
    {
      label: t("season.figures.hatchRate"),
      value: hatchRate === null ? t("season.noValue") : formatNumber(hatchRate, { style: "percent" }),
    },
  ];

  return (
    <HStack gap="sm" justify="space-between" style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={joinWithCommas(label, value)}>
          <AppText variant="numeric" style={styles.value}>
            {value}
          </AppText>
          <AppText variant="caption" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: "wrap" },
  value: { fontSize: 18, lineHeight: 24 },
  label: { opacity: 0.8 },
});
