import { router } from "expo-router";

import { EggRows } from "@/components/season/egg-rows";
import type { EggListProps } from "@/components/season/egg-well";
import { IncubationProgress } from "@/components/season/incubation-progress";
import { PairingRow } from "@/components/season/pairing-row";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ContentSection } from "@/components/ui/content-section";
import { RowGroup } from "@/components/ui/row-group";
import { VStack } from "@/components/ui/stack";
import { StatTile } from "@/components/ui/stat-tile";
import { TileGrid } from "@/components/ui/tile-grid";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { formatDate } from "@/utils/date-text";
import { isIncubatingClutch, type LinkedClutch } from "@/utils/season/season-index";
import { formatTemperature } from "@/utils/units";

export function ClutchDetails({ clutch, onEggPress }: Pick<EggListProps, "onEggPress"> & { clutch: LinkedClutch }) {
  const temperatureUnit = usePreferencesStore((state) => state.temperatureUnit);
  const { pairing, eggs, incubationTempC } = clutch;

  return (
    <>
      <RowGroup>
        <PairingRow pairing={pairing} onPress={() => router.navigate(`/pairings/${pairing.id}`)} />
      </RowGroup>
      {isIncubatingClutch(clutch) && (
        <Card>
          <VStack gap="md">
            <VStack gap="xs">
              <AppText variant="overline" color="mutedForeground">
                {t("season.clutch.expectedHatch")}
              </AppText>
              <AppText variant="headline">{formatDate(clutch.expectedHatch, "long")}</AppText>
            </VStack>
            <IncubationProgress clutch={clutch} />
          </VStack>
        </Card>
      )}
      <TileGrid>
        <StatTile label={t("season.clutch.laidOn")} value={formatDate(clutch.laidOn)} />
        <StatTile
          label={t("season.clutch.temperature")}
          value={incubationTempC === null ? t("season.noValue") : formatTemperature(incubationTempC, temperatureUnit)}
        />
      </TileGrid>
      <ContentSection isProminent title={t("season.counts.eggs", { count: eggs.length })}>
        <EggRows eggs={eggs} onEggPress={onEggPress} />
      </ContentSection>
    </>
  );
}
