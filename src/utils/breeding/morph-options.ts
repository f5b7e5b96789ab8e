import type { Combo, Species, Trait } from "@/api/schema";
import { t } from "@/i18n";
import { parseMorph } from "@/utils/morph-notation";
import { foldSearchText, matchesSearch } from "@/utils/search-text";

const POSSIBLE_HET_PERCENTS = [66, 50];

interface MorphForm {
  label: string;
  /** In breeders' notation. */
  morph: string;
}

/** A trait or a combo. An animal has at most one of its `forms`. */
export interface MorphOption {
  name: string;
  description: string;
  aliases: string[];
  forms: MorphForm[];
}

function listHetForms(name: string): MorphForm[] {
  return [
    { label: t("breeding.morphs.forms.het"), morph: `het ${name}` },
    ...POSSIBLE_HET_PERCENTS.map((percent) => ({
      label: t("breeding.morphs.forms.percentHet", { percent }),
      morph: `${percent}% het ${name}`,
    })),
    { label: t("breeding.morphs.forms.possibleHet"), morph: `pos het ${name}` },
  ];
}

function buildTraitOption({ name, aliases, inheritance, superName }: Trait): MorphOption {
  const forms: MorphForm[] = [{ label: t("breeding.morphs.forms.visual"), morph: name }];
  if (superName) forms.push({ label: t("breeding.morphs.forms.super"), morph: superName });
  if (inheritance === "recessive") forms.push(...listHetForms(name));
  return { name, aliases, forms, description: t(`breeding.morphs.inheritance.${inheritance}`) };
}

function buildComboOption({ name, aliases, visualTraits, superTraits }: Combo): MorphOption {
  const superNames = superTraits.map((trait) => t("breeding.morphs.superTrait", { trait }));
  const description = t("breeding.morphs.combo", { traits: [...visualTraits, ...superNames].join(" + ") });
  return { name, aliases, description, forms: [{ label: t("breeding.morphs.forms.visual"), morph: name }] };
}

function listSpellings(option: MorphOption): string[] {
  return [...option.aliases, ...option.forms.map((form) => form.morph)];
}

export function listMorphOptions(species: Species | undefined, query: string): MorphOption[] {
  if (!species) return [];
  const options = [...species.traits.map(buildTraitOption), ...species.combos.map(buildComboOption)];
  return options.filter((option) => matchesSearch(query, listSpellings(option)));
}

/** Returns `query` as a morph of its own, or null if it is blank or spells one of `options` or `morphs`. */
export function getCustomMorph(query: string, options: MorphOption[], morphs: readonly string[]): string | null {
  const knownSpellings = ["", ...morphs, ...options.flatMap(listSpellings)].map(foldSearchText);
  return knownSpellings.includes(foldSearchText(query)) ? null : query.trim();
}

/** Returns the form that `query` asks for ("het ax"), or else the visual one. */
export function getDefaultForm(option: MorphOption, query: string): string {
  return option.forms.find((form) => matchesSearch(query, [form.morph]))?.morph ?? option.name;
}

export function findSelectedForm(option: MorphOption, morphs: readonly string[]): string | undefined {
  return morphs.find(
    (morph) => parseMorph(morph).name === option.name || option.forms.some((form) => form.morph === morph),
  );
}

/** Returns `morphs` with `form` as the form of `option`. Null removes the option. */
export function setSelectedForm(option: MorphOption, morphs: readonly string[], form: string | null): string[] {
  const selectedForm = findSelectedForm(option, morphs);
  if (form === null) return morphs.filter((morph) => morph !== selectedForm);
  return selectedForm ? morphs.map((morph) => (morph === selectedForm ? form : morph)) : [...morphs, form];
}
