/** A place that the user chose or that the device reported. */
export interface Area {
  /** Null for a position far from any city. */
  city: string | null;
  lat: number;
  lng: number;
}
