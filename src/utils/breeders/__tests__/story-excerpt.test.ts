import { createStoryExcerpt } from "@/utils/breeders/story-excerpt";

it("has no excerpt for a story of 280 characters", () => {
  expect(createStoryExcerpt("a".repeat(280))).toBeNull();
});

it("ends the excerpt with the first paragraph", () => {
  expect(createStoryExcerpt(`${"a".repeat(100)}\n\n${"b".repeat(200)}`)).toBe("a".repeat(100));
});

it("cuts a long paragraph between words", () => {
  expect(createStoryExcerpt("crested ".repeat(40))).toMatch(/ crested…$/);
});

it("cuts text without spaces between code points", () => {
  expect(createStoryExcerpt(`a${"🦎".repeat(300)}`)).toBe(`a${"🦎".repeat(199)}…`);
});
