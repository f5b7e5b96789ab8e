import type { Sex } from "@/api/schema";
import { Notice } from "@/components/ui/notice";
import { useSpecies } from "@/hooks/catalog/use-catalog";
import { t } from "@/i18n";
import { findAnimalWarnings, type ParentTraits } from "@/utils/genetics/welfare-warnings";

/** What a buyer should know about the traits of one animal. Renders nothing for most animals. */
export function WelfareNote({ species: speciesId, morphs, sex }: ParentTraits & { sex?: Sex }) {
  const species = useSpecies(speciesId);
  if (!species) return null;

  return findAnimalWarnings(species, morphs)
    .filter(({ condition }) => !(condition === "dam_is_visual" && sex === "male"))
    .map(({ id, condition }) => {
      const affectsAnimal = condition === "either_parent_carries";
      return (
        <Notice
          key={id}
          tone={affectsAnimal ? "accent" : "neutral"}
          icon={affectsAnimal ? "medkit-outline" : "information-circle-outline"}
          title={t(affectsAnimal ? "genetics.healthNote" : "genetics.breedingNote")}
          text={t(`genetics.warnings.${id}.note`)}
        />
      );
    });
}
