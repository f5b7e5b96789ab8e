import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ProgressBar } from "@/components/ui/progress-bar";
import { HStack, VStack } from "@/components/ui/stack";
import { t } from "@/i18n";
import { formatMorphTitle } from "@/utils/animal-text";
import { formatOutcomeMorphs, formatProbability } from "@/utils/genetics/odds-text";
import type { OffspringOutcome } from "@/utils/genetics/offspring-odds";
import { joinWithCommas } from "@/utils/join-text";
import { parseMorph } from "@/utils/morph-notation";

export function OutcomeBar({ outcome, isLethal }: { outcome: OffspringOutcome; isLethal: boolean }) {
  const hetMorphs = outcome.morphs.filter((morph) => parseMorph(morph).isHet);
  return (
    <VStack gap="xs">
      <HStack aria-hidden gap="sm">
        <VStack isFlexible>
          <AppText variant="control">{formatMorphTitle(outcome.morphs)}</AppText>
          {hetMorphs.length > 0 && (
            <AppText variant="caption" color="mutedForeground">
              {hetMorphs.join(", ")}
            </AppText>
          )}
        </VStack>
        {isLethal && <Badge label={t("genetics.odds.lethal")} tone="destructive" />}
        <AppText variant="numeric">{formatProbability(outcome.probability)}</AppText>
      </HStack>
      <ProgressBar
        label={joinWithCommas(formatOutcomeMorphs(outcome.morphs), isLethal && t("genetics.odds.lethal"))}
        fraction={outcome.probability}
        color={isLethal ? "destructive" : "brand"}
      />
    </VStack>
  );
}
