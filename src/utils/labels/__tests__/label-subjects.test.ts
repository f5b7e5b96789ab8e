import type { RecordChanges } from "@/api/schema";
import { buildAnimal, buildEgg, buildPairWithClutch, buildRecords } from "@/test/factories/records";
import { describeLabels, listSuggestedIds } from "@/utils/labels/label-subjects";
import { formatImageFileName, type LabelText } from "@/utils/labels/label-text";

function describeRecord(lists: Partial<RecordChanges>, id: string): LabelText[] {
  return describeLabels(buildRecords(lists), [id], "https://lamella.example");
}

it("describes an egg by its id, its dates and its parents", () => {
  expect(describeRecord(buildPairWithClutch(), "egg-2")).toEqual([
    {
      url: "https://lamella.example/a/egg-2",
      name: "26-AP-1-2",
      morphs: "Normal × Normal",
      facts: "Laid May 1, 2026 · Due Jun 30",
      parents: "Atlas × Pearl",
    },
  ]);
});

it("gives a hatched egg the label of its hatchling", () => {
  const animals = [buildAnimal({ id: "egg-1", name: "Sprout" })];
  const eggs = [buildEgg({ status: "hatched", hatchedOn: "2026-07-01", hatchedAnimalId: "egg-1" })];

  expect(describeRecord({ ...buildPairWithClutch(), animals, eggs }, "egg-1")).toMatchObject([{ name: "Sprout" }]);
});

it.each([
  [{}, "Parents unknown"],
  [{ externalSire: "Zeus" }, "Zeus × Unknown"],
  [{ sireId: "deleted", externalDam: "Hera" }, "Deleted animal × Hera"],
])("names the parents %j as %s", (parentFields, expectedText) => {
  const labels = describeRecord({ animals: [buildAnimal(parentFields)] }, "animal-1");

  expect(labels).toMatchObject([{ parents: expectedText }]);
});

it("has no label for an unknown id", () => {
  expect(describeRecord({}, "animal-1")).toEqual([]);
});

it("suggests only the active hatchlings of the season", () => {
  const animals = [
    buildAnimal({ id: "hatchling", damId: "pearl" }),
    buildAnimal({ id: "sold", damId: "pearl", status: "sold" }),
    buildAnimal({ id: "yearling", damId: "pearl", season: 2025 }),
    buildAnimal({ id: "bought" }),
  ];

  expect(listSuggestedIds(buildRecords({ animals }), "animals", 2026)).toEqual(["hatchling"]);
});

it("keeps path separators out of an image's file name", () => {
  const labels = describeRecord({ animals: [buildAnimal({ name: "26/AP #5" })] }, "animal-1");

  expect(labels.map(formatImageFileName)).toEqual(["label-26-AP-5.png"]);
});
