import { buildAnimal } from "@/test/factories/records";
import { groupMatchingAnimals, NO_ANIMAL_FILTERS } from "@/utils/breeding/animal-filters";
import { filterAnimalsByQuery, orderAnimals } from "@/utils/breeding/animal-search";

it("orders names before ids, and numbers by value", () => {
  const animals = ["26-AP-10-1", "Zinnia", "26-AP-2-1", "élan"].map((name) => buildAnimal({ name }));

  expect(orderAnimals(animals, "name").map(({ name }) => name)).toEqual(["élan", "Zinnia", "26-AP-2-1", "26-AP-10-1"]);
});

it("orders an animal of unknown age after the oldest", () => {
  const animals = [null, "2020-01-01", "2026-01-01"].map((hatchDate) => buildAnimal({ hatchDate }));

  expect(orderAnimals(animals, "youngest").map(({ hatchDate }) => hatchDate)).toEqual([
    "2026-01-01",
    "2020-01-01",
    null,
  ]);
});

it("matches each word of a query in the name, the species or the morphs", () => {
  const pearl = buildAnimal({ name: "Pearl", morphs: ["Lilly White"] });

  expect(filterAnimalsByQuery([buildAnimal({ name: "Pearl" }), pearl], "lilly crested PEARL")).toEqual([pearl]);
});

it("counts only the animals bred in a season as its hatchlings", () => {
  const hatchling = buildAnimal({ season: 2026, damId: "pearl" });
  const animals = [buildAnimal({ season: 2026 }), buildAnimal({ season: 2025, damId: "pearl" }), hatchling];

  expect(groupMatchingAnimals(animals, { ...NO_ANIMAL_FILTERS, hatchlingSeason: 2026 }).active).toEqual([hatchling]);
});
