import { t } from "@/i18n";
import type { AreaMapPin } from "@/services/platform-components";
import { clusterPins } from "@/utils/nearby/pin-clusters";

/** What a map draws for one pin, or for several that would overlap. */
export interface AreaMapMarker {
  key: string;
  lat: number;
  lng: number;
  pins: AreaMapPin[];
  label: string;
  isSelected: boolean;
}

/** `pointsPerDegree` is the width on the screen of one degree of longitude. */
export function buildMapMarkers(
  pins: AreaMapPin[],
  selectedPinId: string | null,
  pointsPerDegree: number,
): AreaMapMarker[] {
  return clusterPins(pins, pointsPerDegree).map((cluster) => {
    const pinIds = cluster.pins.map((pin) => pin.id).sort();
    return {
      ...cluster,
      key: pinIds.join(),
      label: t("nearby.pin", { count: pinIds.length, name: cluster.pins[0]?.name }),
      isSelected: selectedPinId !== null && pinIds.includes(selectedPinId),
    };
  });
}
