import { useMutation, useQueryClient } from "@tanstack/react-query";

import { hasErrorCode } from "@/api/api-error";
import { queryKeyRoots } from "@/api/query-keys";
import type { ImportCounts } from "@/api/schema";
import { requestImport, type ImportOptions, type SpreadsheetFile } from "@/api/upload-spreadsheet";
import { useWaitForRecordSync } from "@/hooks/breeding/use-record-sync";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";

export interface ImportSubmission {
  submitImport: () => void;
  isPending: boolean;
  error: Error | null;
  result: ImportCounts | undefined;
}

export function useImportSubmission(file: SpreadsheetFile, options: ImportOptions): ImportSubmission {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files, playHaptic } = useServices();
  const waitForRecordSync = useWaitForRecordSync();
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: async () => {
      await waitForRecordSync();
      return requestImport(api, files, { file, options });
    },
    onSuccess: () => playHaptic("success"),
    onError(importError) {
      // The collection has changed since the preview.
      if (hasErrorCode(importError, "import_has_problems")) {
        void queryClient.invalidateQueries({ queryKey: queryKeyRoots.spreadsheets });
      }
    },
    // Also after an error: the server can have stored an import whose response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeyRoots.account }),
  });
  return { submitImport: () => mutate(), isPending, error, result: data };
}
