import { orderAnimals } from "@/utils/breeding/animal-search";
import type { BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";
import { isInAnimalGroup } from "@/utils/labels/animal-groups";
import { describeAnimalLabel, describeEggLabel, type LabelText } from "@/utils/labels/label-text";
import { getSeasonIndex } from "@/utils/season/season-index";

export const LABEL_KINDS = ["animals", "eggs"] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

/** Returns what a breeder most often labels: the incubating eggs, or the hatchlings of `season`. */
export function listSuggestedIds(records: BreedingRecords, kind: LabelKind, season: number): string[] {
  if (kind === "eggs") {
    const eggs = getSeasonIndex(records).incubatingClutches.flatMap((clutch) => clutch.eggs);
    return eggs.filter((egg) => egg.status === "incubating").map((egg) => egg.id);
  }
  const hatchlings = [...records.animals.values()].filter((animal) => isInAnimalGroup(animal, "hatchlings", season));
  return orderAnimals(hatchlings, "name").map((animal) => animal.id);
}

/** Returns the labels in the order of `ids`. A hatched egg has its hatchling's label, and a deleted record has none. */
export function describeLabels(
  records: BreedingRecords,
  kind: LabelKind,
  ids: string[],
  linkOrigin: string,
): LabelText[] {
  const describeAnimal = (animal: LocalAnimal) => describeAnimalLabel(animal, records, linkOrigin);
  if (kind === "animals") return ids.flatMap((id) => records.animals.get(id) ?? []).map(describeAnimal);
  const eggs = ids.flatMap((id) => getSeasonIndex(records).eggsById.get(id) ?? []);
  return eggs.map((egg) => (egg.hatchling ? describeAnimal(egg.hatchling) : describeEggLabel(egg, linkOrigin)));
}
