import { useMutation } from "@tanstack/react-query";
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { ApiClient } from "@/api/client";
import { unwrapResponse } from "@/api/unwrap-response";
import { useApi } from "@/hooks/use-api";
import type { Area } from "@/utils/cities/area";

const MAX_POSITION_AGE_MS = 10 * 60_000;

export interface DeviceArea {
  /** Asks for the location permission if the user has not answered yet. */
  locateDevice: () => void;
  /** Clears `isDenied` and `error`, and ignores the result of a pending `locateDevice`. */
  resetLocating: () => void;
  isLocating: boolean;
  isDenied: boolean;
  error: Error | null;
}

/** Rounds to about 1 km, so that the exact position never leaves the device. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Resolves to null if the location permission is denied. */
async function findDeviceArea(api: ApiClient): Promise<Area | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
  const position = { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
  const city = await unwrapResponse(api.GET("/cities/nearest", { params: { query: position } }));
  return { ...position, city: city?.label ?? null };
}

export function useDeviceArea(onLocated: (area: Area) => void): DeviceArea {
  const api = useApi();
  const { mutate, reset, isPending, data, error } = useMutation({ mutationFn: () => findDeviceArea(api) });
  return {
    // A callback of `mutate` is dropped on unmount, so a slow position does not replace a city typed meanwhile.
    locateDevice: () => mutate(undefined, { onSuccess: (area) => area && onLocated(area) }),
    resetLocating: reset,
    isLocating: isPending,
    isDenied: data === null,
    error,
  };
}
