import type { Species, Trait } from "@/api/schema";
import { parseGenotype } from "@/utils/genetics/genotype";
import { crossLocus, type Phenotype } from "@/utils/genetics/locus-cross";

export interface OffspringOutcome {
  /** In breeders' notation. Empty for a normal. */
  morphs: string[];
  probability: number;
}

export interface OffspringOdds {
  /** Most likely first. */
  outcomes: OffspringOutcome[];
  /** The parents' traits that `outcomes` leave out. */
  unpredictableTraits: string[];
}

interface ComboPattern {
  name: string;
  visualMorphs: string[];
}

function listPredictableLoci(species: Species): Trait[][] {
  const traits = species.traits.filter((trait) => trait.isPredictable);
  const allelicLoci = species.allelicGroups.map((names) => traits.filter((trait) => names.includes(trait.name)));
  const independentTraits = traits.filter((trait) => !allelicLoci.flat().includes(trait));
  return [...allelicLoci, ...independentTraits.map((trait) => [trait])];
}

function combinePhenotypes(phenotypes: Phenotype[], locusPhenotypes: Phenotype[]): Phenotype[] {
  return phenotypes.flatMap((first) =>
    locusPhenotypes.map((second) => ({
      visualMorphs: first.visualMorphs.concat(second.visualMorphs),
      hetMorphs: first.hetMorphs.concat(second.hetMorphs),
      probability: first.probability * second.probability,
    })),
  );
}

/** Returns the combos of several traits, largest first. A combo of one trait is only another name for it. */
function listComboPatterns(species: Species): ComboPattern[] {
  const getSuperName = (name: string) => species.traits.find((trait) => trait.name === name)?.superName ?? name;
  return species.combos
    .map((combo) => ({
      name: combo.name,
      visualMorphs: combo.visualTraits.concat(combo.superTraits.map(getSuperName)),
    }))
    .filter((combo) => combo.visualMorphs.length > 1)
    .sort((first, second) => second.visualMorphs.length - first.visualMorphs.length);
}

function applyComboName(combos: ComboPattern[], visualMorphs: string[]): string[] {
  const combo = combos.find((candidate) => candidate.visualMorphs.every((morph) => visualMorphs.includes(morph)));
  if (!combo) return visualMorphs;
  return [combo.name, ...visualMorphs.filter((morph) => !combo.visualMorphs.includes(morph))];
}

/** Returns the odds for each egg of two parents of `species`. Loci are inherited independently. */
export function calculateOffspringOdds(
  species: Species,
  sireMorphs: readonly string[],
  damMorphs: readonly string[],
): OffspringOdds {
  const sire = parseGenotype(species, sireMorphs);
  const dam = parseGenotype(species, damMorphs);
  const combos = listComboPatterns(species);

  const outcomes = listPredictableLoci(species)
    .map((locus) => crossLocus(locus, sire.carriedTraits, dam.carriedTraits))
    .reduce(combinePhenotypes, [{ visualMorphs: [], hetMorphs: [], probability: 1 }])
    .map(({ visualMorphs, hetMorphs, probability }) => ({
      morphs: applyComboName(combos, visualMorphs).concat(hetMorphs),
      probability,
    }))
    .sort((first, second) => second.probability - first.probability);

  const unpredictableTraits = [sire, dam].flatMap(({ carriedTraits, unknownMorphs }) => [
    ...carriedTraits.filter(({ trait }) => !trait.isPredictable).map(({ trait }) => trait.name),
    ...unknownMorphs,
  ]);
  return { outcomes, unpredictableTraits: [...new Set(unpredictableTraits)] };
}

/** Returns false if neither parent has a predictable trait, so that the only outcome is a normal. */
export function hasPredictedMorphs({ outcomes }: OffspringOdds): boolean {
  return outcomes.some((outcome) => outcome.morphs.length > 0);
}
