import type { Trait } from "@/api/schema";
import { getTransmissionProbability, type CarriedTrait } from "@/utils/genetics/genotype";

const ROUNDING_TOLERANCE = 1e-9;

/** Offspring that look alike. `hetMorphs` states what they may carry unseen. */
export interface Phenotype {
  visualMorphs: string[];
  hetMorphs: string[];
  probability: number;
}

/** Null is the wild type. */
type Allele = Trait | null;

interface Zygote {
  alleles: [Allele, Allele];
  probability: number;
}

function sumProbabilities(items: readonly { probability: number }[]): number {
  return items.reduce((sum, item) => sum + item.probability, 0);
}

function listGametes(locus: Trait[], carriedTraits: CarriedTrait[]): { allele: Allele; probability: number }[] {
  const mutantGametes = carriedTraits
    .filter(({ trait }) => locus.includes(trait))
    .map((carried) => ({ allele: carried.trait, probability: getTransmissionProbability(carried) }));
  const mutantProbability = sumProbabilities(mutantGametes);
  if (mutantProbability < 1) return [...mutantGametes, { allele: null, probability: 1 - mutantProbability }];
  // The sum exceeds 1 if a record names more than two alleles of the locus.
  return mutantGametes.map(({ allele, probability }) => ({ allele, probability: probability / mutantProbability }));
}

function listVisualMorphs(locus: Trait[], { alleles }: Zygote): string[] {
  return locus.flatMap((trait) => {
    const copyCount = alleles.filter((allele) => allele === trait).length;
    if (copyCount === 2) return trait.superName ?? trait.name;
    return copyCount === 1 && trait.inheritance !== "recessive" ? trait.name : [];
  });
}

function listHetMorphs(locus: Trait[], zygotes: Zygote[]): string[] {
  return locus.flatMap((trait) => {
    const carriers = zygotes.filter(({ alleles }) => alleles.includes(trait) && alleles[0] !== alleles[1]);
    if (trait.inheritance !== "recessive" || carriers.length === 0) return [];
    // Breeders round down: two in three is "66% het".
    const percent = Math.floor((100 * sumProbabilities(carriers)) / sumProbabilities(zygotes) + ROUNDING_TOLERANCE);
    if (percent === 0) return [];
    return percent === 100 ? `het ${trait.name}` : `${percent}% het ${trait.name}`;
  });
}

/** Returns the Punnett square of `locus`, the traits that are alleles of one gene, grouped by appearance. */
export function crossLocus(locus: Trait[], sireTraits: CarriedTrait[], damTraits: CarriedTrait[]): Phenotype[] {
  const groups = new Map<string, { visualMorphs: string[]; zygotes: Zygote[] }>();
  for (const sperm of listGametes(locus, sireTraits)) {
    for (const ovum of listGametes(locus, damTraits)) {
      const zygote: Zygote = {
        alleles: [sperm.allele, ovum.allele],
        probability: sperm.probability * ovum.probability,
      };
      const visualMorphs = listVisualMorphs(locus, zygote);
      const key = visualMorphs.join();
      groups.set(key, { visualMorphs, zygotes: [...(groups.get(key)?.zygotes ?? []), zygote] });
    }
  }
  return [...groups.values()].map(({ visualMorphs, zygotes }) => ({
    visualMorphs,
    hetMorphs: listHetMorphs(locus, zygotes),
    probability: sumProbabilities(zygotes),
  }));
}
