import { router } from "expo-router";

import { ClutchEditor } from "@/components/season/clutch-editor";
import { MissingRecordScreen } from "@/components/season/missing-record-screen";
import { RecordEditorGate } from "@/components/season/record-editor-gate";
import { EmptyMessage } from "@/components/ui/empty-message";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { useSeasonSummary } from "@/hooks/season/use-season-summary";
import { t } from "@/i18n";

export function NewClutchScreen({ pairingId }: { pairingId?: string }) {
  const { pairingsById } = useSeasonIndex();
  const { pairings: seasonPairings } = useSeasonSummary();
  const onlyPairing = seasonPairings.length === 1 ? seasonPairings[0] : undefined;

  return (
    <RecordEditorGate title={t("season.clutch.new")}>
      {pairingsById.size > 0 ? (
        <ClutchEditor pairing={pairingId ? pairingsById.get(pairingId) : onlyPairing} />
      ) : (
        <PairingRequiredScreen />
      )}
    </RecordEditorGate>
  );
}

export function EditClutchScreen({ clutchId }: { clutchId: string }) {
  const clutch = useSeasonIndex().clutchesById.get(clutchId);
  if (!clutch) return <MissingRecordScreen kind="clutch" />;
  return (
    <RecordEditorGate title={t("season.clutch.edit")}>
      <ClutchEditor clutch={clutch} />
    </RecordEditorGate>
  );
}

function PairingRequiredScreen() {
  return (
    <StackScreen isEditor title={t("season.clutch.new")}>
      <ScrollContent>
        <EmptyMessage
          icon="male-female-outline"
          title={t("season.clutch.needsPairingTitle")}
          message={t("season.clutch.needsPairingMessage")}
          action={{ label: t("season.pairing.add"), onPress: () => router.replace("/pairings/new") }}
        />
      </ScrollContent>
    </StackScreen>
  );
}
