import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { HStack, VStack } from "@/components/ui/stack";
import type { ColorName } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { formatCoefficient, formatCoefficientPercentage } from "@/utils/inbreeding/inbreeding-text";
import { classifyKinship, KINSHIP_SCALE, type KinshipSegment } from "@/utils/inbreeding/kinship";
import { joinWithCommas } from "@/utils/join-text";

const segmentColors: Record<KinshipSegment, ColorName> = {
  // Not green, which would call the pair safe.
  unrelated: "mutedForeground",
  cousins: "accent",
  halfSiblings: "accentText",
  fullSiblings: "destructive",
};

export function CoefficientCard({ coefficient }: { coefficient: number }) {
  const kinship = classifyKinship(coefficient);
  const title = t("inbreeding.coefficient");
  const badgeLabel = t(`inbreeding.levels.${kinship.level}.badge`);
  const percentage = formatCoefficientPercentage(coefficient);
  const formula = formatCoefficient(coefficient);

  return (
    <Card accessibilityLabel={joinWithCommas(title, percentage, formula, badgeLabel)}>
      <HStack gap="xs" justify="space-between" style={styles.wrappingLine}>
        <AppText variant="overline" color="mutedForeground">
          {title}
        </AppText>
        <Badge label={badgeLabel} tone={kinship.tone} />
      </HStack>
      <HStack gap="md" align="baseline" style={styles.wrappingLine}>
        <AppText variant="screenTitle" style={styles.percentage}>
          {percentage}
        </AppText>
        <AppText variant="numeric" color="mutedForeground">
          {formula}
        </AppText>
      </HStack>
      <HStack gap="xs" align="flex-start" style={styles.scale}>
        {KINSHIP_SCALE.map((segment) => (
          <ScaleSegment key={segment} segment={segment} isActive={segment === kinship.segment} />
        ))}
      </HStack>
    </Card>
  );
}

function ScaleSegment({ segment, isActive }: { segment: KinshipSegment; isActive: boolean }) {
  const colors = useColorTokens();
  return (
    <VStack isFlexible gap="sm">
      <View
        style={[styles.bar, !isActive && styles.inactiveBar, { backgroundColor: colors[segmentColors[segment]] }]}
      />
      <AppText
        variant={isActive ? "badge" : "caption"}
        color={isActive ? "foreground" : "mutedForeground"}
        align="center"
        style={styles.segmentLabel}
      >
        {t(`inbreeding.scale.${segment}`)}
      </AppText>
    </VStack>
  );
}

const styles = StyleSheet.create({
  wrappingLine: { flexWrap: "wrap" },
  percentage: { fontSize: 46, lineHeight: 60 },
  scale: { marginTop: spacingScale.sm },
  bar: { height: spacingScale.sm, borderRadius: radiusScale.full },
  inactiveBar: { opacity: 0.28 },
  segmentLabel: { fontSize: 12, lineHeight: 16 },
});
