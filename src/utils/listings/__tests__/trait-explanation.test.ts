import { getServerSpecies } from "@/test/factories/server-catalog";
import { explainMorph } from "@/utils/listings/trait-explanation";

it.each([
  ["Eclipse", { kind: "recessive", name: "Eclipse" }],
  ["het Eclipse", { kind: "het", name: "Eclipse" }],
  ["66% het Eclipse", { kind: "probableHet", name: "Eclipse", percent: 66 }],
  ["pos het Eclipse", { kind: "possibleHet", name: "Eclipse" }],
  ["Super Snow", { kind: "super", name: "Mack Snow" }],
  ["Super Hypo", { kind: "polygenic", name: "Super Hypo" }],
  ["Total Eclipse", { kind: "combo", name: "Super Snow + Eclipse" }],
  ["Moonglow", { kind: "unknown", name: "Moonglow" }],
])("explains %s in a leopard gecko", (morph, expected) => {
  expect(explainMorph(morph, getServerSpecies("leopard_gecko"))).toEqual(expected);
});
