import { useState } from "react";

import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { navigateBack } from "@/utils/navigation";
import type { DeletionText } from "@/utils/season/deletion-text";

interface DeletableRecordOptions<Row> {
  record: Row | undefined;
  describeDeletion: (record: Row) => DeletionText;
  deleteRecord: (recordId: string) => void;
}

interface DeletableRecord<Row> {
  /** Outlives its deletion, so that the closing screen does not flash "not found". */
  record: Row | undefined;
  confirmDeletion: () => Promise<void>;
}

/** The record of a detail screen, which closes once the user has confirmed its deletion. */
export function useDeletableRecord<Row extends { id: string }>({
  record,
  describeDeletion,
  deleteRecord,
}: DeletableRecordOptions<Row>): DeletableRecord<Row> {
  const { confirmAction } = useServices();
  const [deletedRecord, setDeletedRecord] = useState<Row>();

  async function confirmDeletion(): Promise<void> {
    if (!record) return;
    const confirmation = { ...describeDeletion(record), confirmLabel: t("common.delete"), isDestructive: true };
    if (!(await confirmAction(confirmation))) return;
    setDeletedRecord(record);
    deleteRecord(record.id);
    navigateBack();
  }

  return { record: record ?? deletedRecord, confirmDeletion };
}
