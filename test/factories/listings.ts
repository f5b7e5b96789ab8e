import type { ListingSummary } from "@/api/schema";

export function buildListingSummary(overrides: Partial<ListingSummary> = {}): ListingSummary {
  return {
    id: "listing-1",
    animalId: "animal-1",
    status: "available",
    price: "480.00",
    currency: "USD",
    name: "Juniper",
    species: "crested_gecko",
    morphs: ["Lilly White"],
    sex: "female",
    hatchDate: "2025-11-02",
    photo: null,
    breederId: "user-2",
    breederName: "Ember Scale",
    breederSlug: "ember-scale",
    ...overrides,
  };
}
