import { CityPickerSheet } from "@/components/cities/city-picker-sheet";
import { NearbyResults } from "@/components/nearby/nearby-results";
import { EmptyMessage } from "@/components/ui/empty-message";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import type { DeviceArea } from "@/hooks/cities/use-device-area";
import { useSearchArea } from "@/hooks/nearby/use-nearby-search";
import { useDisclosure } from "@/hooks/use-disclosure";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";

export function NearbyScreen() {
  const { area, selectArea, deviceArea } = useSearchArea();
  const cityPicker = useDisclosure();
  return (
    <>
      {area ? (
        <NearbyResults area={area} deviceArea={deviceArea} onChangeCity={cityPicker.onOpen} />
      ) : (
        <StackScreen title={t("nearby.title")}>
          <ScrollContent>
            <AreaPrompt deviceArea={deviceArea} onChooseCity={cityPicker.onOpen} />
          </ScrollContent>
        </StackScreen>
      )}
      <CityPickerSheet {...cityPicker} onSelect={selectArea} />
    </>
  );
}

function AreaPrompt({ deviceArea, onChooseCity }: { deviceArea: DeviceArea; onChooseCity: () => void }) {
  const { openSystemSettings } = useServices();
  const cityAction = { label: t("nearby.chooseCity"), onPress: onChooseCity };
  const { isDenied, error, locateDevice } = deviceArea;

  if (!isDenied && !error) {
    return (
      <EmptyMessage
        icon="navigate-outline"
        title={t("nearby.locatingTitle")}
        message={t("nearby.locatingMessage")}
        secondaryAction={cityAction}
      />
    );
  }
  return (
    <EmptyMessage
      icon="location-outline"
      title={t("nearby.deniedTitle")}
      message={t(isDenied ? "nearby.deniedMessage" : "nearby.unavailableMessage")}
      action={cityAction}
      secondaryAction={
        isDenied
          ? { label: t("common.openSettings"), onPress: openSystemSettings }
          : { label: t("common.retry"), onPress: locateDevice }
      }
    />
  );
}
