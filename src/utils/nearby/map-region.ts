export const KM_PER_DEGREE = 111.195;
/** The part of the visible map that the circle's diameter takes. The rest leaves room for pins on its edge. */
export const CIRCLE_FRACTION = 0.86;

interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Returns the region that frames the circle of `radiusKm` around the given point. */
export function calculateMapRegion({ lat, lng }: { lat: number; lng: number }, radiusKm: number): MapRegion {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE / CIRCLE_FRACTION;
  const longitudeDelta = Math.min(360, latitudeDelta / Math.cos((lat * Math.PI) / 180));
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

/** Returns the width of `region` in degrees. Android reports a negative `longitudeDelta` across the antimeridian. */
export function getLongitudeSpan({ longitudeDelta }: MapRegion): number {
  return longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
}
