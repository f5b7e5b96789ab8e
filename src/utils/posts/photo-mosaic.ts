/** In cells of a square grid with GRID_SIZE cells on each side. */
interface MosaicTile {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface MosaicLayout {
  aspectRatio: number;
  tiles: MosaicTile[];
}

export const GRID_SIZE = 6;
const MIN_SINGLE_ASPECT_RATIO = 4 / 5;
const MAX_SINGLE_ASPECT_RATIO = 2;

function createEqualRow(tileCount: number, top: number, height: number): MosaicTile[] {
  const width = GRID_SIZE / tileCount;
  return Array.from({ length: tileCount }, (_, index) => ({ left: index * width, top, width, height }));
}

/** One large tile, with two small ones stacked beside it. */
function createLeadRow(height: number): MosaicTile[] {
  return [
    { left: 0, top: 0, width: 4, height },
    { left: 4, top: 0, width: 2, height: height / 2 },
    { left: 4, top: height / 2, width: 2, height: height / 2 },
  ];
}

const layoutsByPhotoCount: Record<number, MosaicLayout> = {
  2: { aspectRatio: 7 / 4, tiles: createEqualRow(2, 0, 6) },
  3: { aspectRatio: 3 / 2, tiles: createLeadRow(6) },
  4: { aspectRatio: 1, tiles: [...createEqualRow(2, 0, 3), ...createEqualRow(2, 3, 3)] },
  5: { aspectRatio: 6 / 5, tiles: [...createEqualRow(2, 0, 3.5), ...createEqualRow(3, 3.5, 2.5)] },
  6: { aspectRatio: 1, tiles: [...createLeadRow(4), ...createEqualRow(3, 4, 2)] },
};

/** Returns one tile for each of 1 to 6 `photos`. A single photo keeps its proportions, within limits. */
export function calculateMosaicLayout(photos: readonly { width: number; height: number }[]): MosaicLayout {
  const [{ width, height } = { width: 1, height: 1 }] = photos;
  const aspectRatio = Math.min(MAX_SINGLE_ASPECT_RATIO, Math.max(MIN_SINGLE_ASPECT_RATIO, width / height));
  return layoutsByPhotoCount[photos.length] ?? { aspectRatio, tiles: createEqualRow(1, 0, GRID_SIZE) };
}
