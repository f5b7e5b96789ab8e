import type { Species, Trait } from "@/api/schema";
import { parseMorph } from "@/utils/morph-notation";

/** "pos het" states no chance. Breeders use it for the offspring of a het and a non-carrier. */
const POSSIBLE_HET_PERCENT = 50;

export interface CarriedTrait {
  trait: Trait;
  copyCount: 1 | 2;
  /** Below 1 for a possible het. */
  probability: number;
}

interface Genotype {
  /** One entry for each catalogue trait, with combos and super forms expanded. */
  carriedTraits: CarriedTrait[];
  /** The morphs that the catalogue lacks. */
  unknownMorphs: string[];
}

export function isVisualTrait({ trait, copyCount, probability }: CarriedTrait): boolean {
  return probability === 1 && (copyCount === 2 || trait.inheritance !== "recessive");
}

/** Returns the chance that one gamete has the trait. */
export function getTransmissionProbability({ copyCount, probability }: CarriedTrait): number {
  return (copyCount * probability) / 2;
}

function expandMorph(species: Species, morph: string): CarriedTrait[] {
  const parsedMorph = parseMorph(morph);
  const combo = species.combos.find(({ name }) => name === parsedMorph.name);

  return species.traits.flatMap((trait): CarriedTrait[] => {
    const isSuper = trait.superName === parsedMorph.name || combo?.superTraits.includes(trait.name);
    const isNamed = trait.name === parsedMorph.name || combo?.visualTraits.includes(trait.name);
    if (!isSuper && !isNamed) return [];
    if (parsedMorph.isHet) {
      return [{ trait, copyCount: 1, probability: (parsedMorph.percent ?? POSSIBLE_HET_PERCENT) / 100 }];
    }
    return [{ trait, copyCount: isSuper || trait.inheritance === "recessive" ? 2 : 1, probability: 1 }];
  });
}

/** If `morphs` name a trait twice, as in `RAPTOR` and `het Eclipse`, the stronger form counts. */
export function parseGenotype(species: Species, morphs: readonly string[]): Genotype {
  const carriedByTrait = new Map<Trait, CarriedTrait>();
  const unknownMorphs: string[] = [];

  for (const morph of morphs) {
    const carriedTraits = expandMorph(species, morph);
    if (carriedTraits.length === 0) unknownMorphs.push(morph);
    for (const carried of carriedTraits) {
      const previous = carriedByTrait.get(carried.trait);
      if (!previous || getTransmissionProbability(carried) > getTransmissionProbability(previous)) {
        carriedByTrait.set(carried.trait, carried);
      }
    }
  }
  return { carriedTraits: [...carriedByTrait.values()], unknownMorphs };
}
