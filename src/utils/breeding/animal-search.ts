import type { LocalAnimal } from "@/utils/breeding/record-types";
import { compareStrings } from "@/utils/compare-strings";
import { foldSearchText } from "@/utils/search-text";

const PADDED_NUMBER_LENGTH = 10;

export type AnimalOrder = "name" | "youngest";

/** Caches the text of each animal object, so that a keystroke or a save does not fold thousands of names again. */
function memoizeText(buildText: (animal: LocalAnimal) => string): (animal: LocalAnimal) => string {
  const textsByAnimal = new WeakMap<LocalAnimal, string>();
  return (animal) => {
    const text = textsByAnimal.get(animal) ?? buildText(animal);
    textsByAnimal.set(animal, text);
    return text;
  };
}

const getSearchText = memoizeText(({ name, species, morphs }) => foldSearchText([name, species, ...morphs].join("|")));

// Sorts 2 before 10, and names before ids such as 26-AP-5-1. Intl.Collator makes a native call for each comparison.
const getNameKey = memoizeText(({ name }) =>
  foldSearchText(name.replace(/\d+/g, (digits) => `~${digits.padStart(PADDED_NUMBER_LENGTH, "0")}`)),
);

function compareNames(first: LocalAnimal, second: LocalAnimal): number {
  return compareStrings(getNameKey(first), getNameKey(second));
}

function compareAges(first: LocalAnimal, second: LocalAnimal): number {
  return compareStrings(second.hatchDate ?? "", first.hatchDate ?? "") || compareNames(first, second);
}

export function orderAnimals(animals: Iterable<LocalAnimal>, order: AnimalOrder): LocalAnimal[] {
  return [...animals].sort(order === "name" ? compareNames : compareAges);
}

/** Returns the `animals` that have each word of `query` in their name, species or morphs. */
export function filterAnimalsByQuery(animals: LocalAnimal[], query: string): LocalAnimal[] {
  const words = query.split(/\s+/).map(foldSearchText).filter(Boolean);
  return animals.filter((animal) => words.every((word) => getSearchText(animal).includes(word)));
}
