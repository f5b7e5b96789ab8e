import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { SyncBadge } from "@/components/breeding/sync-badge";
import { ParentPortrait } from "@/components/season/parent-portrait";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { countEggs } from "@/utils/season/egg-counts";
import { PARENT_SEXES, type LinkedPairing } from "@/utils/season/season-index";
import { formatPairName } from "@/utils/season/season-text";

export function PairingCard({ pairing }: { pairing: LinkedPairing }) {
  const { incubating, hatched } = countEggs(pairing.clutches);
  const incubatingText = incubating > 0 && t("season.counts.incubating", { count: incubating });
  const summary = joinWithDots(
    t("season.counts.clutches", { count: pairing.clutches.length }),
    hatched > 0 && t("season.counts.hatched", { count: hatched }),
  );

  return (
    <Card
      accessibilityLabel={joinWithCommas(formatPairName(pairing), summary, incubatingText)}
      onPress={() => router.navigate(`/pairings/${pairing.id}`)}
      style={styles.card}
    >
      <HStack gap="sm" align="flex-start">
        {PARENT_SEXES.map((sex) => (
          <VStack key={sex} isFlexible>
            <ParentPortrait animal={pairing[sex]} sex={sex} aspectRatio={4 / 3} />
          </VStack>
        ))}
      </HStack>
      <Divider />
      <HStack gap="sm" style={styles.footer}>
        <AppText variant="control" style={styles.summary}>
          {summary}
        </AppText>
        <SyncBadge recordId={pairing.id} />
        {incubatingText !== false && <Badge label={incubatingText} icon="egg" />}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.sm, padding: spacingScale.sm },
  footer: { flexWrap: "wrap", minHeight: 28, paddingHorizontal: spacingScale.xs },
  summary: { flexGrow: 1 },
});
