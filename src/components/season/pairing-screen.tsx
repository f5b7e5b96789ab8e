import { router } from "expo-router";

import { MissingRecordScreen } from "@/components/season/missing-record-screen";
import { PairingDetails } from "@/components/season/pairing-details";
import { RecordDetailScreen } from "@/components/season/record-detail-screen";
import { Button } from "@/components/ui/button";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useDeletableRecord } from "@/hooks/season/use-deletable-record";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { t } from "@/i18n";
import { describePairingDeletion } from "@/utils/season/deletion-text";
import { formatPairName } from "@/utils/season/season-text";

export function PairingScreen({ pairingId }: { pairingId: string }) {
  const { pairingsById } = useSeasonIndex();
  const { deletePairing } = useRecordActions();
  const { record: pairing, confirmDeletion } = useDeletableRecord({
    record: pairingsById.get(pairingId),
    describeDeletion: describePairingDeletion,
    deleteRecord: deletePairing,
  });
  if (!pairing) return <MissingRecordScreen kind="pairing" />;

  const openEditor = () => router.navigate(`/pairings/${pairingId}/edit`);
  const openNewClutch = () => router.navigate({ pathname: "/clutches/new", params: { pairingId } });

  return (
    <RecordDetailScreen
      title={formatPairName(pairing)}
      menuActions={[
        { label: t("season.pairing.edit"), icon: "create-outline", onPress: openEditor },
        { label: t("season.pairing.delete"), icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
      ]}
      footer={<Button label={t("season.clutch.add")} icon="add" onPress={openNewClutch} />}
    >
      <PairingDetails pairing={pairing} />
    </RecordDetailScreen>
  );
}
