import { router } from "expo-router";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { ClutchRow } from "@/components/season/clutch-row";
import { SeasonListHeader } from "@/components/season/season-list-header";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useSeasonSummary } from "@/hooks/season/use-season-summary";
import { t } from "@/i18n";

export function ClutchListScreen() {
  const { season, clutches } = useSeasonSummary();
  const { refreshRecords } = useRecordsQuery();
  const openNewClutch = () => router.navigate("/clutches/new");

  return (
    <StackScreen
      title={t("season.clutch.listTitle")}
      actions={<IconButton icon="add" variant="primary" label={t("season.clutch.new")} onPress={openNewClutch} />}
    >
      <RecyclingList
        items={clutches}
        getKey={(clutch) => clutch.id}
        renderItem={(clutch) => <ClutchRow clutch={clutch} />}
        onRefresh={refreshRecords}
        header={
          <SeasonListHeader summary={clutches.length > 0 && t("season.counts.clutches", { count: clutches.length })} />
        }
        empty={
          <RecordsPlaceholder>
            <EmptyMessage
              icon="layers-outline"
              title={t("season.clutch.emptyTitle", { season })}
              message={t("season.clutch.emptyMessage")}
              action={{ label: t("season.clutch.add"), onPress: openNewClutch }}
            />
          </RecordsPlaceholder>
        }
      />
    </StackScreen>
  );
}
