import type { LoungePost, PostComment, StorySummary, UserSummary } from "@/api/schema";

export function buildAuthor(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: "user-2", name: "Ember Scale", avatar: null, breederSlug: "ember-scale", ...overrides };
}

export function buildLoungePost(overrides: Partial<LoungePost> = {}): LoungePost {
  return {
    id: "post-1",
    author: buildAuthor(),
    body: "First shed today",
    photos: [],
    publishedAt: "2026-06-15T12:00:00Z",
    isLiked: false,
    likeCount: 2,
    commentCount: 0,
    ...overrides,
  };
}

export function buildPostComment(overrides: Partial<PostComment> = {}): PostComment {
  return { id: "comment-1", author: buildAuthor(), body: "Lovely", createdAt: "2026-06-15T13:00:00Z", ...overrides };
}

export function buildStorySummary(overrides: Partial<StorySummary> = {}): StorySummary {
  return {
    id: "story-1",
    kind: "story",
    title: "Fired up",
    summary: "",
    cover: null,
    readingMinutes: 3,
    publishedAt: "2026-06-15T12:00:00Z",
    featuredBreeder: null,
    ...overrides,
  };
}
