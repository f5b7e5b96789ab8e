import type { Account } from "@/api/schema";

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: "user-1",
    email: "nora@example.com",
    hasPassword: true,
    displayName: "Nora",
    avatar: null,
    avatarUrl: null,
    isBreeder: true,
    isEditor: false,
    slug: "fern-hollow",
    shopName: "Fern Hollow",
    cover: null,
    coverUrl: null,
    story: null,
    offersPickup: false,
    offersShipping: false,
    policy: null,
    links: [],
    city: null,
    lat: null,
    lng: null,
    timeZone: "America/Los_Angeles",
    tier: "free",
    tierExpiresAt: null,
    limits: { maxAnimals: 30, maxActiveListings: 5, hasInbreedingCheck: false, hasCsvExport: false },
    usage: { animalCount: 0, activeListingCount: 0 },
    createdAt: "2025-01-15T12:00:00Z",
    ...overrides,
  };
}
