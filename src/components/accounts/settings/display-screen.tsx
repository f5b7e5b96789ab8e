import { StyleSheet } from "react-native";

import { AppearancePicker } from "@/components/accounts/settings/appearance-picker";
import { Card } from "@/components/ui/card";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { formatDistance, formatTemperature, type DistanceUnit, type TemperatureUnit } from "@/utils/units";

const DISTANCE_UNITS: DistanceUnit[] = ["km", "mi"];
const TEMPERATURE_UNITS: TemperatureUnit[] = ["celsius", "fahrenheit"];
const EXAMPLE_DISTANCE_KM = 25;
const EXAMPLE_TEMPERATURE_C = 25;

export function DisplayScreen() {
  return (
    <StackScreen title={t("accounts.display.title")}>
      <ScrollContent>
        <ContentSection title={t("accounts.display.appearance")}>
          <Card>
            <AppearancePicker />
          </Card>
        </ContentSection>
        <ContentSection title={t("accounts.display.units")}>
          <DistanceUnitCard />
          <TemperatureUnitCard />
        </ContentSection>
      </ScrollContent>
    </StackScreen>
  );
}

function DistanceUnitCard() {
  const unit = usePreferencesStore((state) => state.distanceUnit);
  const label = t("accounts.display.distance");
  const distance = formatDistance(EXAMPLE_DISTANCE_KM, unit);
  return (
    <Card style={styles.unitCard}>
      <ListRow icon="navigate-outline" title={label} subtitle={t("accounts.display.distanceExample", { distance })} />
      <SegmentedControl
        label={label}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`accounts.display.distanceUnits.${value}`) }))}
        value={unit}
        onChange={(distanceUnit) => usePreferencesStore.setState({ distanceUnit })}
      />
    </Card>
  );
}

function TemperatureUnitCard() {
  const unit = usePreferencesStore((state) => state.temperatureUnit);
  const label = t("accounts.display.temperature");
  const temperature = formatTemperature(EXAMPLE_TEMPERATURE_C, unit);
  return (
    <Card style={styles.unitCard}>
      <ListRow
        icon="thermometer-outline"
        title={label}
        subtitle={t("accounts.display.temperatureExample", { temperature })}
      />
      <SegmentedControl
        label={label}
        options={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`accounts.display.temperatureUnits.${value}`) }))}
        value={unit}
        onChange={(temperatureUnit) => usePreferencesStore.setState({ temperatureUnit })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unitCard: { gap: spacingScale.xs, paddingTop: spacingScale.xs },
});
