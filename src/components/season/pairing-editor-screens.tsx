import { MissingRecordScreen } from "@/components/season/missing-record-screen";
import { PairingEditor } from "@/components/season/pairing-editor";
import { RecordEditorGate } from "@/components/season/record-editor-gate";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { t } from "@/i18n";

export function NewPairingScreen({ maleId, femaleId }: { maleId?: string; femaleId?: string }) {
  return (
    <RecordEditorGate title={t("season.pairing.new")}>
      <PairingEditor maleId={maleId} femaleId={femaleId} />
    </RecordEditorGate>
  );
}

export function EditPairingScreen({ pairingId }: { pairingId: string }) {
  const pairing = useSeasonIndex().pairingsById.get(pairingId);
  if (!pairing) return <MissingRecordScreen kind="pairing" />;
  return (
    <RecordEditorGate title={t("season.pairing.edit")}>
      <PairingEditor pairing={pairing} />
    </RecordEditorGate>
  );
}
