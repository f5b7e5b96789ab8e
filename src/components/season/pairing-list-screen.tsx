import { router } from "expo-router";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { PairingCard } from "@/components/season/pairing-card";
import { SeasonListHeader } from "@/components/season/season-list-header";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useSeasonSummary } from "@/hooks/season/use-season-summary";
import { t } from "@/i18n";

export function PairingListScreen() {
  const { season, pairings } = useSeasonSummary();
  const { refreshRecords } = useRecordsQuery();
  const openNewPairing = () => router.navigate("/pairings/new");

  return (
    <StackScreen
      title={t("season.pairing.listTitle")}
      actions={<IconButton icon="add" variant="primary" label={t("season.pairing.new")} onPress={openNewPairing} />}
    >
      <RecyclingList
        layout="cards"
        items={pairings}
        getKey={(pairing) => pairing.id}
        renderItem={(pairing) => <PairingCard pairing={pairing} />}
        onRefresh={refreshRecords}
        header={
          <SeasonListHeader summary={pairings.length > 0 && t("season.counts.pairings", { count: pairings.length })} />
        }
        empty={
          <RecordsPlaceholder>
            <EmptyMessage
              icon="male-female-outline"
              title={t("season.pairing.emptyTitle", { season })}
              message={t("season.pairing.emptyMessage")}
              action={{ label: t("season.pairing.add"), onPress: openNewPairing }}
            />
          </RecordsPlaceholder>
        }
      />
    </StackScreen>
  );
}
