import type { Species, WelfareWarning } from "@/api/schema";
import { isVisualTrait, parseGenotype, type CarriedTrait } from "@/utils/genetics/genotype";

export interface ParentTraits {
  species: string;
  morphs: readonly string[];
}

interface PairingWarning {
  id: WelfareWarning["id"] | "mixed_species";
  severity: WelfareWarning["severity"];
}

const MIXED_SPECIES_WARNING: PairingWarning = { id: "mixed_species", severity: "health" };

function listAffectedTraits(species: Species, warning: WelfareWarning, animal: ParentTraits): CarriedTrait[] {
  if (animal.species !== species.id) return [];
  return parseGenotype(species, animal.morphs).carriedTraits.filter(({ trait }) => warning.traits.includes(trait.name));
}

function isConditionMet(warning: WelfareWarning, sireTraits: CarriedTrait[], damTraits: CarriedTrait[]): boolean {
  switch (warning.condition) {
    case "both_parents_carry":
      return sireTraits.length > 0 && damTraits.length > 0;
    case "either_parent_carries":
      return sireTraits.length > 0 || damTraits.length > 0;
    case "pair_carries_multiple":
      return new Set([...sireTraits, ...damTraits].map(({ trait }) => trait)).size > 1;
    case "dam_is_visual":
      return damTraits.some(isVisualTrait);
  }
}

export function findPairingWarnings(speciesList: Species[], sire: ParentTraits, dam: ParentTraits): PairingWarning[] {
  const traitWarnings = speciesList.flatMap((species) =>
    species.welfareWarnings.filter((warning) =>
      isConditionMet(warning, listAffectedTraits(species, warning, sire), listAffectedTraits(species, warning, dam)),
    ),
  );
  // A species outside the catalogue is free text.
  const isSameSpecies = sire.species.toLowerCase() === dam.species.toLowerCase();
  return isSameSpecies ? traitWarnings : [MIXED_SPECIES_WARNING, ...traitWarnings];
}

/** Returns the warnings that concern the buyer of one animal with `morphs`. */
export function findAnimalWarnings(species: Species, morphs: readonly string[]): WelfareWarning[] {
  return species.welfareWarnings.filter((warning) => {
    const affectedTraits = listAffectedTraits(species, warning, { species: species.id, morphs });
    return warning.condition === "dam_is_visual" ? affectedTraits.some(isVisualTrait) : affectedTraits.length > 0;
  });
}

/** Returns the super forms of `species` that do not survive. */
export function listLethalMorphs(species: Species): string[] {
  const traitNames = species.welfareWarnings.flatMap((warning) =>
    warning.severity === "lethal" ? warning.traits : [],
  );
  return species.traits.flatMap((trait) => (trait.superName && traitNames.includes(trait.name) ? trait.superName : []));
}
