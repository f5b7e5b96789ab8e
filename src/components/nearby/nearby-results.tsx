import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";

import type { NearbyBreeder } from "@/api/schema";
import { DeviceAreaNotice } from "@/components/cities/device-area-notice";
import { ClusterSheet } from "@/components/nearby/cluster-sheet";
import { MapPanelScreen } from "@/components/nearby/map-panel-screen";
import { NearbyControls } from "@/components/nearby/nearby-controls";
import { NearbyList } from "@/components/nearby/nearby-list";
import { IconButton } from "@/components/ui/icon-button";
import type { DeviceArea } from "@/hooks/cities/use-device-area";
import { useNearbyBreeders } from "@/hooks/nearby/use-nearby-search";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import type { AreaMapPin } from "@/services/platform-components";
import type { Area } from "@/utils/cities/area";
import { formatNearbyTitle } from "@/utils/nearby/nearby-text";

const DEFAULT_RADIUS_KM = 25;

interface NearbyResultsProps {
  area: Area;
  deviceArea: DeviceArea;
  onChangeCity: () => void;
}

export function NearbyResults({ area, deviceArea, onChangeCity }: NearbyResultsProps) {
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [clusteredBreeders, setClusteredBreeders] = useState<NearbyBreeder[]>([]);
  const clusterSheet = useDisclosure();
  const listRef = useRef<FlashListRef<NearbyBreeder>>(null);
  const query = useNearbyBreeders(area, radiusKm);
  const breeders = query.data ?? [];
  const pins = breeders.map((breeder) => ({ ...breeder, photo: breeder.avatar ?? breeder.cover }));
  const searchProps = { radiusKm, onRadiusChange: setRadiusKm, onChangeCity };

  function selectBreeder(breederId: string): void {
    setSelectedId(breederId);
    const index = breeders.findIndex(({ id }) => id === breederId);
    void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  }

  function showPins(pressedPins: AreaMapPin[]): void {
    const [firstPin] = pressedPins;
    if (firstPin && pressedPins.length === 1) return selectBreeder(firstPin.id);
    const pinIds = new Set(pressedPins.map(({ id }) => id));
    setClusteredBreeders(breeders.filter(({ id }) => pinIds.has(id)));
    clusterSheet.onOpen();
  }

  return (
    <MapPanelScreen
      title={t("nearby.title")}
      action={
        <IconButton
          icon="locate"
          label={t("nearby.useLocation")}
          isDisabled={deviceArea.isLocating}
          onPress={deviceArea.locateDevice}
        />
      }
      map={{ center: area, radiusKm, pins, selectedPinId: selectedId, onPressPins: showPins }}
      panelHeader={
        <>
          <NearbyControls {...searchProps} title={formatNearbyTitle(area.city, breeders.length, query.hasNextPage)} />
          <DeviceAreaNotice deviceArea={deviceArea} />
        </>
      }
    >
      <NearbyList {...searchProps} ref={listRef} query={query} selectedId={selectedId} />
      <ClusterSheet {...clusterSheet} breeders={clusteredBreeders} />
    </MapPanelScreen>
  );
}
