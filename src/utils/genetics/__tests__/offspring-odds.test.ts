import type { Species } from "@/api/schema";
import { getServerSpecies } from "@/test/factories/server-catalog";
import { formatOutcomeMorphs, formatProbability } from "@/utils/genetics/odds-text";
import { calculateOffspringOdds } from "@/utils/genetics/offspring-odds";

const crested = getServerSpecies("crested_gecko");
const leopard = getServerSpecies("leopard_gecko");

function tabulateOdds(species: Species, sireMorphs: string[], damMorphs: string[]): Record<string, string> {
  const { outcomes } = calculateOffspringOdds(species, sireMorphs, damMorphs);
  return Object.fromEntries(
    outcomes.map(({ morphs, probability }) => [formatOutcomeMorphs(morphs), formatProbability(probability)]),
  );
}

describe("crested geckos", () => {
  it.each([
    [["het Axanthic"], ["het Axanthic"], { Axanthic: "25%", "66% het Axanthic": "75%" }],
    [["Axanthic"], [], { "het Axanthic": "100%" }],
    [["het Axanthic"], [], { "50% het Axanthic": "100%" }],
    [["pos het Axanthic"], [], { "25% het Axanthic": "100%" }],
    [["Lilly White"], ["Lilly White"], { Normal: "25%", "Lilly White": "50%", "Super Lilly White": "25%" }],
    [["Cappuccino"], ["Sable"], { Normal: "25%", Cappuccino: "25%", Sable: "25%", Luwak: "25%" }],
    [["Luwak"], [], { Cappuccino: "50%", Sable: "50%" }],
    [["Melanistic"], ["Lilly White"], { Cappuccino: "50%", Frappuccino: "50%" }],
    [["Axanthic"], ["Lilly White"], { "Lilly White, het Axanthic": "50%", "het Axanthic": "50%" }],
  ])("%j × %j gives %j", (sireMorphs, damMorphs, expectedOdds) => {
    expect(tabulateOdds(crested, sireMorphs, damMorphs)).toEqual(expectedOdds);
  });
});

describe("leopard geckos", () => {
  it.each([
    [["50% het Eclipse"], ["Eclipse"], { Eclipse: "25%", "het Eclipse": "75%" }],
    [["Tremper Albino"], ["Bell Albino"], { "het Tremper Albino, het Bell Albino": "100%" }],
    [["Enigma"], ["Enigma"], { Enigma: "75%", Normal: "25%" }],
    [["Super Snow"], [], { "Mack Snow": "100%" }],
    [["het RAPTOR"], [], { "50% het Tremper Albino, 50% het Eclipse": "100%" }],
    [["Super RAPTOR"], ["RAPTOR", "Mack Snow"], { "Super RAPTOR": "50%", "Snow RAPTOR": "50%" }],
    [["het Eclipse", "Eclipse"], [], { "het Eclipse": "100%" }],
  ])("%j × %j gives %j", (sireMorphs, damMorphs, expectedOdds) => {
    expect(tabulateOdds(leopard, sireMorphs, damMorphs)).toEqual(expectedOdds);
  });
});

it("lists polygenic, disputed and unknown traits once as not predictable", () => {
  const odds = calculateOffspringOdds(crested, ["Harlequin", "Phantom"], ["Harlequin", "Moonglow"]);

  expect(odds).toEqual({
    outcomes: [{ morphs: [], probability: 1 }],
    unpredictableTraits: ["Harlequin", "Phantom", "Moonglow"],
  });
});

it("orders the most likely outcome first", () => {
  const { outcomes } = calculateOffspringOdds(crested, ["Lilly White"], ["Lilly White"]);

  expect(outcomes.map((outcome) => outcome.probability)).toEqual([0.5, 0.25, 0.25]);
});

it("reduces the 65,536 allele combinations of eight traits on each parent to 576 outcomes", () => {
  const recessiveTraits = ["Tremper Albino", "Bell Albino", "Eclipse", "Blizzard", "Murphy Patternless", "Marble Eye"];
  const morphs = ["Mack Snow", "Lemon Frost", ...recessiveTraits.map((name) => `het ${name}`)];

  expect(calculateOffspringOdds(leopard, morphs, morphs).outcomes).toHaveLength(576);
});
