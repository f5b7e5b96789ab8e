import { router } from "expo-router";
import { useWindowDimensions } from "react-native";

import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { OverLimitBanner } from "@/components/membership/over-limit-banner";
import { FirstStepCard } from "@/components/season/first-step-card";
import { HubTiles } from "@/components/season/hub-tiles";
import { LatestHatchlings } from "@/components/season/latest-hatchlings";
import { NextHatchCard } from "@/components/season/next-hatch-card";
import { SeasonSelector } from "@/components/season/season-selector";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { TabScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { VStack } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/tile-grid";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useBreedingHub } from "@/hooks/season/use-breeding-hub";
import { t } from "@/i18n";

const TILE_COUNT = 6;
/** The width that the title and "Season 2026" need at the default font size. */
const FULL_HEADER_WIDTH = 350;

export function BreedingHubScreen() {
  const { isLoaded, refreshRecords } = useRecordsQuery();
  const { width, fontScale } = useWindowDimensions();
  const isHeaderNarrow = width < FULL_HEADER_WIDTH * fontScale;
  return (
    <TabScreen title={t("common.tabs.breeding")} actions={isLoaded && <SeasonSelector isCompact={isHeaderNarrow} />}>
      <ScrollContent onRefresh={refreshRecords}>
        <PendingEditsNotice />
        <OverLimitBanner kind="animals" />
        <RecordsPlaceholder skeleton={<HubSkeleton />}>
          <HubContent />
        </RecordsPlaceholder>
      </ScrollContent>
    </TabScreen>
  );
}

function HubContent() {
  const hub = useBreedingHub();
  const { firstStep, seasonSummary, traySummary } = hub;
  return (
    <>
      <VStack gap="md">
        {firstStep ? (
          <FirstStepCard step={firstStep} />
        ) : (
          <NextHatchCard clutch={traySummary.nextClutch} seasonCounts={seasonSummary.eggCounts} />
        )}
        <HubTiles hub={hub} />
      </VStack>
      <LatestHatchlings clutches={seasonSummary.clutches} onSeeAll={() => router.navigate("/eggs?group=hatched")} />
      <ContentSection isProminent title={t("season.hub.spreadsheets")}>
        <RowGroup>
          <ListRow
            icon="download-outline"
            title={t("season.hub.import")}
            subtitle={t("season.hub.importHint")}
            onPress={() => router.navigate("/import")}
          />
          <ListRow
            icon="share-outline"
            title={t("season.hub.export")}
            subtitle={t("season.hub.exportHint")}
            onPress={() => router.navigate("/export")}
          />
        </RowGroup>
      </ContentSection>
    </>
  );
}

function HubSkeleton() {
  return (
    <Skeleton>
      <VStack gap="md">
        <SkeletonBlock height={175} radius="card" />
        <TileGrid>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <SkeletonBlock key={index} height={126} radius="card" />
          ))}
        </TileGrid>
      </VStack>
    </Skeleton>
  );
}
