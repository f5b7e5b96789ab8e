import { formatCoefficientPercentage, formatDepths } from "@/utils/inbreeding/inbreeding-text";
import { classifyKinship } from "@/utils/inbreeding/kinship";

it.each([
  [[0], "One of this pair"],
  [[1], "1 generation from Birch"],
  [[1, 2], "1 and 2 generations from Birch"],
  [[2, 3, 5], "2, 3 and 5 generations from Birch"],
])("formats the depths %j as %s", (depths, expectedText) => {
  expect(formatDepths(depths, "Birch")).toBe(expectedText);
});

it("does not round the smallest share to zero", () => {
  expect(formatCoefficientPercentage(0.0001220703125)).toBe("0.0122%");
});

it.each([
  [0, "none"],
  [0.03125, "distant"],
  [0.0625, "cousins"],
  [0.125, "halfSiblings"],
  [0.1875, "halfSiblings"],
  [0.25, "fullSiblings"],
])("classifies the coefficient %d as %s", (coefficient, expectedLevel) => {
  expect(classifyKinship(coefficient).level).toBe(expectedLevel);
});
