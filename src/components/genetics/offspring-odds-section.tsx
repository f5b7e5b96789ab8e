import { useState } from "react";

import { OutcomeBar } from "@/components/genetics/outcome-bar";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ContentSection } from "@/components/ui/content-section";
import { Divider } from "@/components/ui/divider";
import { VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { useOffspringOdds, type PairOdds } from "@/hooks/genetics/use-offspring-odds";
import { t } from "@/i18n";
import { hasPredictedMorphs } from "@/utils/genetics/offspring-odds";
import type { ParentTraits } from "@/utils/genetics/welfare-warnings";
import { parseMorph } from "@/utils/morph-notation";

/** Eight traits on each parent give thousands of outcomes. */
const OUTCOME_PAGE_SIZE = 8;

interface OffspringOddsSectionProps {
  sire: ParentTraits;
  dam: ParentTraits;
  isProminent?: boolean;
}

export function OffspringOddsSection({ sire, dam, isProminent }: OffspringOddsSectionProps) {
  const odds = useOffspringOdds(sire, dam);
  if (!odds) return null;

  const hasUnstatedHet = [...sire.morphs, ...dam.morphs].map(parseMorph).some((morph) => morph.isHet && !morph.percent);
  return (
    <ContentSection title={t("genetics.odds.title")} isProminent={isProminent}>
      <Card>
        <VStack gap="md">
          {hasPredictedMorphs(odds) ? (
            <OutcomeBars odds={odds} />
          ) : (
            <AppText color="mutedForeground">{t("genetics.odds.none")}</AppText>
          )}
          {hasUnstatedHet && (
            <AppText variant="caption" color="mutedForeground">
              {t("genetics.odds.possibleHet")}
            </AppText>
          )}
          {odds.unpredictableTraits.length > 0 && <UnpredictableTraits traitNames={odds.unpredictableTraits} />}
        </VStack>
      </Card>
    </ContentSection>
  );
}

function OutcomeBars({ odds: { outcomes, isLethal } }: { odds: PairOdds }) {
  const [visibleCount, setVisibleCount] = useState(OUTCOME_PAGE_SIZE);
  return (
    <>
      {outcomes.slice(0, visibleCount).map((outcome) => (
        <OutcomeBar key={outcome.morphs.join()} outcome={outcome} isLethal={isLethal(outcome)} />
      ))}
      {outcomes.length > visibleCount && (
        <TextButton
          label={t("genetics.odds.showMore", { count: outcomes.length - visibleCount })}
          icon="chevron-down"
          onPress={() => setVisibleCount(visibleCount + OUTCOME_PAGE_SIZE)}
        />
      )}
      <AppText variant="caption" color="mutedForeground">
        {t("genetics.odds.perEgg")}
      </AppText>
    </>
  );
}

function UnpredictableTraits({ traitNames }: { traitNames: string[] }) {
  return (
    <>
      <Divider />
      <VStack gap="xs">
        <AppText variant="overline" color="mutedForeground">
          {t("genetics.odds.unpredictable")}
        </AppText>
        <AppText>{traitNames.join(", ")}</AppText>
      </VStack>
    </>
  );
}
