import type { AnimalStatus, Sex } from "@/api/schema";
import { filterAnimalsByQuery } from "@/utils/breeding/animal-search";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export interface AnimalFilters {
  query: string;
  sex: Sex | null;
  /** Keeps only the animals that were bred in this season. */
  hatchlingSeason: number | null;
}

export const NO_ANIMAL_FILTERS: AnimalFilters = { query: "", sex: null, hatchlingSeason: null };

/** A bought animal has a season too, but its dam is not in the collection. */
export function isHatchlingOfSeason(animal: LocalAnimal, season: number): boolean {
  return animal.season === season && animal.damId !== null;
}

/** Returns the `animals` that match `filters`, grouped by status and in their order. */
export function groupMatchingAnimals(
  animals: LocalAnimal[],
  { query, sex, hatchlingSeason }: AnimalFilters,
): Record<AnimalStatus, LocalAnimal[]> {
  const matches = filterAnimalsByQuery(animals, query)
    .filter((animal) => sex === null || animal.sex === sex)
    .filter((animal) => hatchlingSeason === null || isHatchlingOfSeason(animal, hatchlingSeason));
  const groups: Record<AnimalStatus, LocalAnimal[]> = { active: [], sold: [], deceased: [] };
  for (const animal of matches) groups[animal.status].push(animal);
  return groups;
}
