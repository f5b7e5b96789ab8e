import type { BreederSummary, ListingDetail, ListingSummary } from "@/api/schema";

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

export function buildBreederSummary(overrides: Partial<BreederSummary> = {}): BreederSummary {
  return {
    id: "user-2",
    name: "Ember Scale",
    slug: "ember-scale",
    city: "Beaverton, Oregon",
    avatar: null,
    cover: null,
    rating: 4.5,
    reviewCount: 2,
    starCounts: [0, 0, 0, 1, 1],
    availableCount: 1,
    ...overrides,
  };
}

export function buildListingDetail(overrides: Partial<ListingDetail> = {}): ListingDetail {
  return {
    ...buildListingSummary(),
    description: "Eats well.",
    photos: [],
    season: 2025,
    sire: null,
    dam: null,
    breeder: buildBreederSummary(),
    distanceKm: null,
    shareUrl: "https://lamella.example/l/listing-1",
    createdAt: "2026-06-01T12:00:00Z",
    ...overrides,
  };
}
