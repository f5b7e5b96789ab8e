import { getServerSpecies, serverSpeciesList } from "@/test/factories/server-catalog";
import { findAnimalWarnings, findPairingWarnings, listLethalMorphs } from "@/utils/genetics/welfare-warnings";

describe("findPairingWarnings", () => {
  it.each([
    ["crested_gecko", ["Lilly White"], ["Lilly White"], ["super_lilly_white"]],
    ["crested_gecko", ["Lilly White"], ["Axanthic"], []],
    ["crested_gecko", ["Frappuccino"], ["Frappuccino"], ["super_lilly_white", "super_cappuccino"]],
    ["leopard_gecko", ["Tremper Albino"], ["Bell Albino"], ["mixed_albino_strains"]],
    ["leopard_gecko", ["RAPTOR"], ["het Rainwater Albino"], ["mixed_albino_strains"]],
    ["leopard_gecko", ["Tremper Albino"], ["het Tremper Albino"], []],
    ["leopard_gecko", [], ["Enigma"], ["enigma_syndrome"]],
    ["african_fat_tailed_gecko", [], ["Ghost"], ["female_infertility"]],
    ["african_fat_tailed_gecko", ["Ghost"], ["het Ghost"], []],
  ])("%s: %j × %j gives %j", (species, sireMorphs, damMorphs, expectedIds) => {
    const warnings = findPairingWarnings(
      serverSpeciesList,
      { species, morphs: sireMorphs },
      { species, morphs: damMorphs },
    );

    expect(warnings.map(({ id }) => id)).toEqual(expectedIds);
  });

  it("warns about two species, without matching a trait name across them", () => {
    const sire = { species: "crested_gecko", morphs: ["Whiteout"] };
    const dam = { species: "african_fat_tailed_gecko", morphs: ["Whiteout"] };

    expect(findPairingWarnings(serverSpeciesList, sire, dam).map(({ id }) => id)).toEqual(["mixed_species"]);
  });
});

describe("findAnimalWarnings", () => {
  it.each([
    ["leopard_gecko", ["Nova"], ["enigma_syndrome", "mixed_albino_strains"]],
    ["crested_gecko", ["Harlequin"], []],
    ["african_fat_tailed_gecko", ["het Ghost"], []],
  ])("%s: %j gives %j", (speciesId, morphs, expectedIds) => {
    expect(findAnimalWarnings(getServerSpecies(speciesId), morphs).map(({ id }) => id)).toEqual(expectedIds);
  });
});

it("lists Super Lilly White as the lethal morph of crested geckos", () => {
  expect(listLethalMorphs(getServerSpecies("crested_gecko"))).toEqual(["Super Lilly White"]);
});
