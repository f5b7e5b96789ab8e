import { getStarIcon, listStarBuckets } from "@/utils/reviews/star-rating";

it.each([
  [4.2, "star-outline"],
  [4.3, "star-half"],
  [4.7, "star-half"],
  [4.8, "star"],
])("draws the fifth star of a rating of %d as %s", (rating, expectedIcon) => {
  expect(getStarIcon(rating, 5)).toBe(expectedIcon);
});

it("lists the five-star bucket first", () => {
  expect(listStarBuckets([1, 0, 0, 0, 7])[0]).toEqual({ stars: 5, count: 7, label: "5 stars: 7 reviews" });
});
