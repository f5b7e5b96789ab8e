import { readFileSync } from "node:fs";

import { parse as parseToml } from "smol-toml";

import type { Catalog, Species } from "@/api/schema";

const SPECIES_DEFAULTS = { allelicGroups: [], incubationRanges: [], combos: [], welfareWarnings: [] };
const TRAIT_DEFAULTS = { superName: null, aliases: [], isPredictable: false };
const COMBO_DEFAULTS = { aliases: [], visualTraits: [], superTraits: [] };
const RANGE_DEFAULTS = { minTempC: null, maxTempC: null };

function convertKeysToCamelCase(json: string): string {
  return json.replace(/"\w+":/g, (key) => key.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()));
}

function readSpeciesList(): Species[] {
  const document = parseToml(readFileSync("server/lamella/catalog/catalog.toml", "utf8"));
  const catalog: Catalog = JSON.parse(convertKeysToCamelCase(JSON.stringify(document)));
  return catalog.species.map((species) => {
    const { traits, combos, incubationRanges, ...fields } = { ...SPECIES_DEFAULTS, ...species };
    return {
      ...fields,
      traits: traits.map((trait) => ({ ...TRAIT_DEFAULTS, ...trait })),
      combos: combos.map((combo) => ({ ...COMBO_DEFAULTS, ...combo })),
      incubationRanges: incubationRanges.map((range) => ({ ...RANGE_DEFAULTS, ...range })),
    };
  });
}

/** The server's catalogue, as `GET /catalog` returns it. */
export const serverSpeciesList = readSpeciesList();

export function getServerSpecies(speciesId: string): Species {
  const species = serverSpeciesList.find(({ id }) => id === speciesId);
  if (!species) throw new Error(`catalog.toml has no speciesId=${speciesId}`);
  return species;
}
