import { clusterPins } from "@/utils/nearby/pin-clusters";

const PORTLAND = { lat: 45.52, lng: -122.68 };
const EAST_PORTLAND = { lat: 45.52, lng: -122.58 };

it.each([
  [450, [2]],
  [470, [1, 1]],
])("at %d points a degree, pins 0.1° apart form clusters of %j", (pointsPerDegree, expectedSizes) => {
  const clusters = clusterPins([PORTLAND, EAST_PORTLAND], pointsPerDegree);

  expect(clusters.map(({ pins }) => pins.length)).toEqual(expectedSizes);
});

it("keeps all 30 pins of one position together at street level", () => {
  const clusters = clusterPins(
    Array.from({ length: 30 }, () => PORTLAND),
    1_000_000,
  );

  expect(clusters.map(({ pins }) => pins.length)).toEqual([30]);
});

it("puts a cluster between its pins", () => {
  const [cluster] = clusterPins([PORTLAND, EAST_PORTLAND], 100);

  expect(cluster).toMatchObject({ lat: expect.closeTo(45.52), lng: expect.closeTo(-122.63) });
});

it("returns no cluster without pins", () => {
  expect(clusterPins([], 100)).toEqual([]);
});
