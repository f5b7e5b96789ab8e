import type { Species, Trait } from "@/api/schema";
import { parseMorph } from "@/utils/morph-notation";

interface TraitExplanation {
  /** Selects the text under `listings.trait`. */
  kind: Trait["inheritance"] | "het" | "probableHet" | "possibleHet" | "super" | "combo";
  /** The trait that the text is about, or the parts of a combination. */
  name: string;
  percent?: number;
}

export function explainMorph(morph: string, species: Species | undefined): TraitExplanation {
  const parsedMorph = parseMorph(morph);
  const { name } = parsedMorph;
  if (parsedMorph.isHet) {
    const { percent } = parsedMorph;
    if (percent === null) return { kind: "possibleHet", name };
    return percent === 100 ? { kind: "het", name } : { kind: "probableHet", name, percent };
  }

  const traits = species?.traits ?? [];
  const combo = species?.combos.find((candidate) => candidate.name === name);
  if (combo) {
    const superNames = traits.filter((trait) => combo.superTraits.includes(trait.name)).map((trait) => trait.superName);
    return { kind: "combo", name: [...superNames, ...combo.visualTraits].join(" + ") };
  }

  const baseTrait = traits.find((trait) => trait.superName === name);
  if (baseTrait) return { kind: "super", name: baseTrait.name };
  return { kind: traits.find((trait) => trait.name === name)?.inheritance ?? "unknown", name };
}
