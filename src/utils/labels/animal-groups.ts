import { isHatchlingOfSeason } from "@/utils/breeding/animal-filters";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export const ANIMAL_GROUPS = ["active", "hatchlings", "all"] as const;
export type AnimalGroup = (typeof ANIMAL_GROUPS)[number];

export function isInAnimalGroup(animal: LocalAnimal, group: AnimalGroup, season: number): boolean {
  if (group === "all") return true;
  return animal.status === "active" && (group === "active" || isHatchlingOfSeason(animal, season));
}
