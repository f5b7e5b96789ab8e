import type { Account, Membership, Tier, TierLimits } from "@/api/schema";

const TIERS: Tier[] = ["free", "plus", "pro"];
const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { maxAnimals: 30, maxActiveListings: 5, hasInbreedingCheck: false, hasCsvExport: false },
  plus: { maxAnimals: 300, maxActiveListings: 50, hasInbreedingCheck: true, hasCsvExport: false },
  pro: { maxAnimals: null, maxActiveListings: null, hasInbreedingCheck: true, hasCsvExport: true },
};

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
    limits: TIER_LIMITS[overrides.tier ?? "free"],
    usage: { animalCount: 0, activeListingCount: 0 },
    createdAt: "2025-01-15T12:00:00Z",
    ...overrides,
  };
}

export function buildMembership(): Membership {
  return { tiers: TIERS.map((tier) => ({ tier, limits: TIER_LIMITS[tier] })), renewsAt: null };
}
