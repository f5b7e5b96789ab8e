import type { Catalog, Trait } from "@/api/schema";

function buildTrait(name: string, inheritance: Trait["inheritance"], overrides: Partial<Trait> = {}): Trait {
  return { name, inheritance, superName: null, aliases: [], isPredictable: inheritance !== "polygenic", ...overrides };
}

export const catalog: Catalog = {
  species: [
    {
      id: "crested_gecko",
      name: "Crested gecko",
      shortName: "Crested",
      scientificName: "Correlophus ciliatus",
      aliases: [],
      allelicGroups: [],
      incubationRanges: [],
      combos: [],
      welfareWarnings: [],
      traits: [
        buildTrait("Lilly White", "incomplete_dominant", { superName: "Super Lilly White", aliases: ["Lily White"] }),
        buildTrait("Axanthic", "recessive"),
        buildTrait("Harlequin", "polygenic"),
      ],
    },
  ],
};
