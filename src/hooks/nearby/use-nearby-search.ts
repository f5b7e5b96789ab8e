import { useEffect, useEffectEvent, useState } from "react";

import { queryKeyRoots } from "@/api/query-keys";
import type { NearbyBreeder } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAccount } from "@/hooks/accounts/use-account";
import { useDeviceArea, type DeviceArea } from "@/hooks/cities/use-device-area";
import { useApi } from "@/hooks/use-api";
import { usePagedQuery, type PagedQuery } from "@/hooks/use-paged-query";
import { getAccountArea, type Area } from "@/utils/cities/area";

interface SearchArea {
  area: Area | null;
  selectArea: (area: Area) => void;
  deviceArea: DeviceArea;
}

/** Starts at the area of the profile, or at the device's position if the profile has none. It never edits the profile. */
export function useSearchArea(): SearchArea {
  const [area, setArea] = useState(getAccountArea(useAccount()));
  const deviceArea = useDeviceArea(setArea);
  const locateDevice = useEffectEvent(deviceArea.locateDevice);
  const hasArea = area !== null;

  useEffect(() => {
    if (!hasArea) locateDevice();
  }, [hasArea]);

  function selectArea(selectedArea: Area): void {
    deviceArea.resetLocating();
    setArea(selectedArea);
  }

  return { area, selectArea, deviceArea };
}

export function useNearbyBreeders({ lat, lng }: Area, radiusKm: number): PagedQuery<NearbyBreeder> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeyRoots.breeders, "nearby", { lat, lng, radiusKm }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET("/nearby-breeders", { params: { query: { lat, lng, radiusKm, cursor } } })),
  });
}
