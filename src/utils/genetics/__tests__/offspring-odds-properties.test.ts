import * as fc from "fast-check";

import type { Species } from "@/api/schema";
import { getServerSpecies } from "@/test/factories/server-catalog";
import { calculateOffspringOdds } from "@/utils/genetics/offspring-odds";

const RUN_OPTIONS = { seed: 20_260_501, numRuns: 200 };

function createMorphsArbitrary(species: Species): fc.Arbitrary<string[]> {
  const traitMorphs = species.traits
    .filter((trait) => trait.isPredictable)
    .flatMap(({ name, superName }) => [name, superName ?? name, `het ${name}`, `66% het ${name}`, `pos het ${name}`]);
  const comboMorphs = species.combos.flatMap(({ name }) => [name, `het ${name}`]);
  return fc.uniqueArray(fc.constantFrom(...traitMorphs, ...comboMorphs, "Tangerine", "Moonglow"), { maxLength: 8 });
}

function indexProbabilities(species: Species, sireMorphs: string[], damMorphs: string[]): Map<string, number> {
  const { outcomes } = calculateOffspringOdds(species, sireMorphs, damMorphs);
  return new Map(outcomes.map(({ morphs, probability }) => [morphs.join(), probability]));
}

describe.each(["crested_gecko", "leopard_gecko", "african_fat_tailed_gecko"])("%s", (speciesId) => {
  const species = getServerSpecies(speciesId);
  const morphsArbitrary = createMorphsArbitrary(species);

  it("gives distinct outcomes whose probabilities sum to 1", () => {
    const property = fc.property(morphsArbitrary, morphsArbitrary, (sireMorphs, damMorphs) => {
      const probabilities = [...indexProbabilities(species, sireMorphs, damMorphs).values()];

      expect(probabilities.reduce((sum, probability) => sum + probability)).toBeCloseTo(1, 9);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("gives the same odds when the parents are swapped", () => {
    const property = fc.property(morphsArbitrary, morphsArbitrary, (firstMorphs, secondMorphs) => {
      const swappedProbabilities = indexProbabilities(species, secondMorphs, firstMorphs);

      for (const [morphs, probability] of indexProbabilities(species, firstMorphs, secondMorphs)) {
        expect(swappedProbabilities.get(morphs)).toBeCloseTo(probability, 9);
      }
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
