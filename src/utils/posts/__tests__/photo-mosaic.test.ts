import { calculateMosaicLayout } from "@/utils/posts/photo-mosaic";

it.each([1, 2, 3, 4, 5, 6])("fills the grid with one tile for each of %i photos", (photoCount) => {
  const { tiles } = calculateMosaicLayout(Array.from({ length: photoCount }, () => ({ width: 4, height: 3 })));

  expect(tiles).toHaveLength(photoCount);
  expect(tiles.reduce((area, tile) => area + tile.width * tile.height, 0)).toBe(36);
});

it.each([
  { width: 300, height: 200, expectedRatio: 1.5 },
  { width: 100, height: 900, expectedRatio: 0.8 },
  { width: 900, height: 100, expectedRatio: 2 },
])("shows a single $width × $height photo at the ratio $expectedRatio", ({ expectedRatio, ...photo }) => {
  expect(calculateMosaicLayout([photo]).aspectRatio).toBe(expectedRatio);
});
