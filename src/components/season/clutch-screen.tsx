import { router } from "expo-router";

import { ClutchDetails } from "@/components/season/clutch-details";
import { EggSheet } from "@/components/season/egg-sheet";
import { MissingRecordScreen } from "@/components/season/missing-record-screen";
import { RecordDetailScreen } from "@/components/season/record-detail-screen";
import { Button } from "@/components/ui/button";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useDeletableRecord } from "@/hooks/season/use-deletable-record";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";
import { describeClutchDeletion } from "@/utils/season/deletion-text";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatClutchName } from "@/utils/season/season-text";

export function ClutchScreen({ clutchId }: { clutchId: string }) {
  const { clutchesById } = useSeasonIndex();
  const { deleteClutch } = useRecordActions();
  const eggSheet = useItemDisclosure<LinkedEgg>();
  const { record: clutch, confirmDeletion } = useDeletableRecord({
    record: clutchesById.get(clutchId),
    describeDeletion: describeClutchDeletion,
    deleteRecord: deleteClutch,
  });
  if (!clutch) return <MissingRecordScreen kind="clutch" />;

  const eggIds = clutch.eggs.map((egg) => egg.id).join();
  const openEditor = () => router.navigate(`/clutches/${clutchId}/edit`);
  const openLabels = () => router.navigate({ pathname: "/labels", params: { eggIds } });

  return (
    <RecordDetailScreen
      title={formatClutchName(clutch)}
      menuActions={[
        { label: t("season.clutch.edit"), icon: "create-outline", onPress: openEditor },
        { label: t("season.clutch.delete"), icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
      ]}
      footer={<Button label={t("season.clutch.printLabels")} icon="qr-code" variant="secondary" onPress={openLabels} />}
    >
      <ClutchDetails clutch={clutch} onEggPress={eggSheet.openItem} />
      {eggSheet.item && <EggSheet egg={eggSheet.item} {...eggSheet.sheetState} />}
    </RecordDetailScreen>
  );
}
