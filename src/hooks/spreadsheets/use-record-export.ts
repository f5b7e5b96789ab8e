import { useMutation } from "@tanstack/react-query";

import type { ExportKind } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useWaitForRecordSync } from "@/hooks/breeding/use-record-sync";
import { useApi } from "@/hooks/use-api";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useServices } from "@/hooks/use-services";
import { showErrorToast } from "@/state/toast";

interface RecordExport {
  exportRecords: (kind: ExportKind) => void;
  pendingKind: ExportKind | null;
}

export function useRecordExport(): RecordExport {
  const api = useApi();
  const { sharing } = useServices();
  const currentDate = useCurrentDate();
  const waitForRecordSync = useWaitForRecordSync();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (kind: ExportKind) => {
      await waitForRecordSync();
      const content = await unwrapResponse(
        api.GET("/exports/{kind}", { params: { path: { kind } }, parseAs: "arrayBuffer" }),
      );
      await sharing.shareFile({ name: `lamella-${kind}-${currentDate}.csv`, mimeType: "text/csv", content });
    },
    onError: showErrorToast,
  });
  return {
    exportRecords(kind) {
      if (!isPending) mutate(kind);
    },
    pendingKind: isPending ? variables : null,
  };
}
