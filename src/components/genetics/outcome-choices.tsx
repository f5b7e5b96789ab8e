import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { ContentSection } from "@/components/ui/content-section";
import { useOffspringOdds } from "@/hooks/genetics/use-offspring-odds";
import { t } from "@/i18n";
import { formatOutcomeMorphs, formatProbability } from "@/utils/genetics/odds-text";
import { hasPredictedMorphs } from "@/utils/genetics/offspring-odds";
import type { ParentTraits } from "@/utils/genetics/welfare-warnings";

/** Rarer outcomes are entered with the morph picker. */
const MAX_CHOICE_COUNT = 12;

interface OutcomeChoicesProps {
  sire: ParentTraits | undefined;
  dam: ParentTraits | undefined;
  morphs: readonly string[];
  onChange: (morphs: string[]) => void;
}

/** Sets a hatchling's morphs with one tap. Morphs that no outcome has, such as polygenic traits, are kept. */
export function OutcomeChoices({ sire, dam, morphs, onChange }: OutcomeChoicesProps) {
  const odds = useOffspringOdds(sire, dam);
  if (!odds || !hasPredictedMorphs(odds)) return null;

  const predictedMorphs = new Set(odds.outcomes.flatMap((outcome) => outcome.morphs));
  const selectedLabel = formatOutcomeMorphs(morphs.filter((morph) => predictedMorphs.has(morph)));
  const otherMorphs = morphs.filter((morph) => !predictedMorphs.has(morph));
  const choices = odds.outcomes.filter((outcome) => !odds.isLethal(outcome)).slice(0, MAX_CHOICE_COUNT);

  return (
    <ContentSection title={t("genetics.outcomeChoices")}>
      <ChipGroup role="radiogroup" aria-label={t("genetics.outcomeChoices")}>
        {choices.map((outcome) => {
          const label = formatOutcomeMorphs(outcome.morphs);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              detail={formatProbability(outcome.probability)}
              isSelected={label === selectedLabel}
              onPress={() => onChange([...outcome.morphs, ...otherMorphs])}
            />
          );
        })}
      </ChipGroup>
    </ContentSection>
  );
}
