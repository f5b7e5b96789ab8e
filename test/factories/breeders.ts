import type { Magazine, ReviewEntry } from "@/api/schema";

import { buildBreederSummary } from "./listings";

export function buildMagazine(overrides: Partial<Magazine> = {}): Magazine {
  return {
    ...buildBreederSummary({ rating: null, reviewCount: 0, starCounts: [0, 0, 0, 0, 0], availableCount: 0 }),
    story: null,
    offersPickup: false,
    offersShipping: false,
    policy: null,
    links: [],
    joinedYear: 2025,
    shareUrl: "https://lamella.example/b/ember-scale",
    ownReview: null,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<ReviewEntry> = {}): ReviewEntry {
  return {
    id: "review-1",
    author: { id: "user-3", name: "Mina", avatar: null, breederSlug: null },
    stars: 5,
    text: "Healthy and exactly as described.",
    createdAt: "2026-05-01T12:00:00Z",
    editedAt: null,
    ...overrides,
  };
}
