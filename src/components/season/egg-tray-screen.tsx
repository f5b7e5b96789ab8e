import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { EggSheet } from "@/components/season/egg-sheet";
import { SeasonListHeader } from "@/components/season/season-list-header";
import { TrayRowItem } from "@/components/season/tray-row-item";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { VStack } from "@/components/ui/stack";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useEggTray } from "@/hooks/season/use-egg-tray";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";
import { EGG_GROUPS, type EggGroup } from "@/utils/season/egg-counts";
import type { LinkedEgg } from "@/utils/season/season-index";

export function EggTrayScreen({ initialGroup }: { initialGroup: EggGroup }) {
  const { season, group, setGroup, counts, rows } = useEggTray(initialGroup);
  const { refreshRecords } = useRecordsQuery();
  const eggSheet = useItemDisclosure<LinkedEgg>();
  const openNewClutch = () => router.navigate("/clutches/new");
  const isIncubating = group === "incubating";
  const options = EGG_GROUPS.map((value) => ({
    value,
    label: t(`season.tray.segments.${value}`, { count: counts[value] }),
  }));

  return (
    <StackScreen
      title={t("season.tray.title")}
      actions={<IconButton icon="add" variant="primary" label={t("season.clutch.new")} onPress={openNewClutch} />}
    >
      <VStack gap="sm" style={styles.controls}>
        <PendingEditsNotice />
        <SegmentedControl label={t("season.tray.filter")} options={options} value={group} onChange={setGroup} />
      </VStack>
      <RecyclingList
        key={group}
        layout="cards"
        items={rows}
        getKey={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={(row) => <TrayRowItem row={row} onEggPress={eggSheet.openItem} />}
        onRefresh={refreshRecords}
        header={!isIncubating && <SeasonListHeader summary={t("season.counts.eggs", { count: counts[group] })} />}
        empty={
          <RecordsPlaceholder>
            <EmptyMessage
              icon="egg-outline"
              title={t(`season.tray.empty.${group}.title`, { season })}
              message={t(`season.tray.empty.${group}.message`)}
              action={isIncubating ? { label: t("season.clutch.add"), onPress: openNewClutch } : undefined}
            />
          </RecordsPlaceholder>
        }
      />
      {eggSheet.item && <EggSheet egg={eggSheet.item} {...eggSheet.sheetState} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
});
