import { buildAuthor, buildStorySummary } from "@/test/factories/posts";
import { formatDayHeading, formatStoryCategory } from "@/utils/posts/story-text";

const previousStory = buildStorySummary({ publishedAt: "2026-06-15T20:00:00Z" });

// The tests run in America/Los_Angeles, where June 15 starts at 07:00 UTC.
it.each([
  ["2026-06-15T07:00:00Z", null],
  ["2026-06-15T06:59:00Z", "Yesterday"],
  ["2026-06-09T20:00:00Z", "Tuesday, June 9"],
  ["2026-06-08T20:00:00Z", "Jun 8"],
])("gives a story of %s the heading %s", (publishedAt, expectedHeading) => {
  expect(formatDayHeading(buildStorySummary({ publishedAt }), previousStory, "2026-06-15")).toBe(expectedHeading);
});

it("labels a story about a breeder as breeder news", () => {
  expect(formatStoryCategory(buildStorySummary({ featuredBreeder: buildAuthor() }))).toBe("Breeder news");
});
