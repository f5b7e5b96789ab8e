import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ProgressBar } from "@/components/ui/progress-bar";
import { HStack, VStack } from "@/components/ui/stack";
import { t } from "@/i18n";
import { formatOutcomeMorphs, formatProbability } from "@/utils/genetics/odds-text";
import type { OffspringOutcome } from "@/utils/genetics/offspring-odds";
import { joinWithCommas } from "@/utils/join-text";

export function OutcomeBar({ outcome, isLethal }: { outcome: OffspringOutcome; isLethal: boolean }) {
  const morphText = formatOutcomeMorphs(outcome.morphs);
  return (
    <VStack gap="xs">
      <HStack aria-hidden gap="sm">
        <AppText variant="control" style={styles.morphs}>
          {morphText}
        </AppText>
        {isLethal && <Badge label={t("genetics.odds.lethal")} tone="destructive" />}
        <AppText variant="numeric">{formatProbability(outcome.probability)}</AppText>
      </HStack>
      <ProgressBar
        label={joinWithCommas(morphText, isLethal && t("genetics.odds.lethal"))}
        fraction={outcome.probability}
        color={isLethal ? "destructive" : "brand"}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  morphs: { flex: 1 },
});
