import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { queryKeyRoots } from "@/api/query-keys";
import type { ImportColumn, ImportField, ImportPreview } from "@/api/schema";
import { requestPreview, type ImportOptions, type SpreadsheetFile } from "@/api/upload-spreadsheet";
import { useWaitForRecordSync } from "@/hooks/breeding/use-record-sync";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { assignColumnField } from "@/utils/spreadsheets/import-columns";

export interface ImportDraft {
  options: ImportOptions;
  /** While `isUpdating`, this is the preview of the previous options. */
  preview: ImportPreview | undefined;
  /** The preview's columns with the fields of `options`. */
  columns: ImportColumn[];
  isUpdating: boolean;
  error: Error | null;
  retryPreview: () => void;
  updateOptions: (changes: ImportOptions) => void;
  setColumnField: (columnIndex: number, field: ImportField) => void;
}

/** The user's choices for `file`, and the server's preview of them. */
export function useImportDraft(file: SpreadsheetFile): ImportDraft {
  const api = useApi();
  const { files } = useServices();
  const waitForRecordSync = useWaitForRecordSync();
  const [options, setOptions] = useState<ImportOptions>({});
  const { data, isPlaceholderData, error, refetch } = useQuery({
    queryKey: [...queryKeyRoots.spreadsheets, file.uri, options],
    queryFn: async () => {
      // A queued animal can be a parent or a duplicate of a row.
      await waitForRecordSync();
      return requestPreview(api, files, { file, options });
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const columns = (data?.columns ?? []).map((column, index) => ({
    ...column,
    field: options.fields?.[index] ?? column.field,
  }));
  const fields = columns.map((column) => column.field);

  function updateOptions(changes: ImportOptions): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  return {
    options,
    preview: data,
    columns,
    isUpdating: isPlaceholderData,
    error,
    retryPreview: () => void refetch(),
    updateOptions,
    setColumnField: (columnIndex, field) => updateOptions({ fields: assignColumnField(fields, columnIndex, field) }),
  };
}
