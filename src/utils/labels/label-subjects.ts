import { orderAnimals } from "@/utils/breeding/animal-search";
import type { BreedingRecords } from "@/utils/breeding/record-types";
import { isInAnimalGroup } from "@/utils/labels/animal-groups";
import { describeAnimalLabel, describeEggLabel, type LabelText } from "@/utils/labels/label-text";
import { getSeasonIndex } from "@/utils/season/season-index";

export const LABEL_KINDS = ["animals", "eggs"] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

/** Keeps the identity of each label, so that a change of the selection does not encode the other QR codes again. */
const labelCache = new WeakMap<BreedingRecords, Map<string, LabelText | undefined>>();

/** Returns what a breeder most often labels: the incubating eggs, or the hatchlings of `season`. */
export function listSuggestedIds(records: BreedingRecords, kind: LabelKind, season: number): string[] {
  if (kind === "eggs") {
    const eggs = getSeasonIndex(records).incubatingClutches.flatMap((clutch) => clutch.eggs);
    return eggs.filter((egg) => egg.status === "incubating").map((egg) => egg.id);
  }
  const hatchlings = [...records.animals.values()].filter((animal) => isInAnimalGroup(animal, "hatchlings", season));
  return orderAnimals(hatchlings, "name").map((animal) => animal.id);
}

/** A hatchling has the id of its egg, so a hatched egg gets the hatchling's label. */
function describeRecord(records: BreedingRecords, id: string, linkOrigin: string): LabelText | undefined {
  const animal = records.animals.get(id);
  if (animal) return describeAnimalLabel(animal, records, linkOrigin);
  const egg = getSeasonIndex(records).eggsById.get(id);
  return egg && describeEggLabel(egg, linkOrigin);
}

/** Returns the labels in the order of `ids`. A deleted record has none. */
export function describeLabels(records: BreedingRecords, ids: string[], linkOrigin: string): LabelText[] {
  const labelsByKey = labelCache.get(records) ?? new Map<string, LabelText | undefined>();
  labelCache.set(records, labelsByKey);
  return ids.flatMap((id) => {
    const cacheKey = linkOrigin + id;
    const label = labelsByKey.get(cacheKey) ?? describeRecord(records, id, linkOrigin);
    labelsByKey.set(cacheKey, label);
    return label ?? [];
  });
}
