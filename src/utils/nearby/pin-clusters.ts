import Supercluster from "supercluster";

/** In points: the width of a pin. */
const CLUSTER_RADIUS = 46;
const DEGREES_PER_TURN = 360;
/** Each level halves the radius, so that the closest pins merge first. */
const MAX_CLUSTER_ZOOM = 4;

interface Pin {
  lat: number;
  lng: number;
}

/** The pins that one marker stands for, at their mean position. */
interface PinCluster<Item extends Pin> {
  lat: number;
  lng: number;
  pins: Item[];
}

/** Groups the `pins` that overlap on a map where one degree of longitude is `pointsPerDegree` wide. */
export function clusterPins<Item extends Pin>(pins: readonly Item[], pointsPerDegree: number): PinCluster<Item>[] {
  // Supercluster has only whole zoom levels. With the world's width as `extent`, level 0 is the map's exact scale.
  const index = new Supercluster<{ pin: Item }, object>({
    extent: pointsPerDegree * DEGREES_PER_TURN,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  index.load(
    pins.map((pin) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
      properties: { pin },
    })),
  );

  return index.getClusters([-180, -90, 180, 90], 0).map(({ geometry, properties }) => {
    if ("pin" in properties) return { lat: properties.pin.lat, lng: properties.pin.lng, pins: [properties.pin] };
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { lat, lng, pins: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin) };
  });
}
