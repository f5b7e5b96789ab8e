import { useEffect, useState } from "react";

import { HatchlingEditor } from "@/components/season/hatchling-editor";
import { MissingRecordScreen } from "@/components/season/missing-record-screen";
import { RecordEditorGate } from "@/components/season/record-editor-gate";
import { useSeasonIndex } from "@/hooks/season/use-season-index";
import { t } from "@/i18n";
import { navigateBack } from "@/utils/navigation";

export function HatchlingScreen({ eggId }: { eggId: string }) {
  const egg = useSeasonIndex().eggsById.get(eggId);
  const [isUndone, setIsUndone] = useState(false);

  // The editor must be unmounted first, or it would ask about its unsaved changes.
  useEffect(() => {
    if (isUndone) navigateBack();
  }, [isUndone]);

  if (isUndone) return null;
  if (!egg?.hatchling) return <MissingRecordScreen kind="hatchling" />;
  return (
    <RecordEditorGate title={t("season.hatchling.title")}>
      <HatchlingEditor egg={egg} hatchling={egg.hatchling} onUndone={() => setIsUndone(true)} />
    </RecordEditorGate>
  );
}
