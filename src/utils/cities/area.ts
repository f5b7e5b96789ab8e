import type { Account } from "@/api/schema";

/** A location that the user chose or that the device reported. */
export interface Area {
  /** Null for a position far from any city. */
  city: string | null;
  lat: number;
  lng: number;
}

export function getAccountArea({ city, lat, lng }: Account): Area | null {
  return lat === null || lng === null ? null : { city, lat, lng };
}
