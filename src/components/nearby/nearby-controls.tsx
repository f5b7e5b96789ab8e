import { AppText } from "@/components/ui/app-text";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { formatRadius } from "@/utils/nearby/nearby-text";
import { formatDistance } from "@/utils/units";

export const RADIUS_CHOICES_KM = [10, 25, 50, 100];

export interface NearbySearchProps {
  radiusKm: number;
  onRadiusChange: (radiusKm: number) => void;
  onChangeCity: () => void;
}

export function NearbyControls({
  title,
  radiusKm,
  onRadiusChange,
  onChangeCity,
}: NearbySearchProps & { title: string }) {
  const distanceUnit = usePreferencesStore((state) => state.distanceUnit);
  return (
    <>
      <HStack gap="md">
        <VStack isFlexible>
          <AppText role="heading" variant="sectionTitle" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedForeground">
            {t("nearby.within", { radius: formatRadius(radiusKm, distanceUnit) })}
          </AppText>
        </VStack>
        <TextButton label={t("nearby.changeCity")} onPress={onChangeCity} />
      </HStack>
      <SegmentedControl
        label={t("nearby.radius")}
        options={RADIUS_CHOICES_KM.map((value) => ({ value, label: formatDistance(value, "km") }))}
        value={radiusKm}
        onChange={onRadiusChange}
      />
    </>
  );
}
