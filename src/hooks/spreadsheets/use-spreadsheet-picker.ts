import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import type { SpreadsheetFile } from "@/api/upload-spreadsheet";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";

interface SpreadsheetPicker {
  file: SpreadsheetFile | undefined;
  pickFile: () => void;
}

/** A cancelled picker keeps the previous file. Each pick is copied to a new `uri` in the cache directory. */
export function useSpreadsheetPicker(): SpreadsheetPicker {
  const [file, setFile] = useState<SpreadsheetFile>();
  const { mutate, isPending } = useMutation({
    // Any type: Android's providers disagree on that of a CSV file, and a picked workbook gets instructions.
    mutationFn: () => getDocumentAsync({ type: "*/*", copyToCacheDirectory: true }),
    onSuccess(result) {
      if (!result.canceled) setFile(result.assets[0]);
    },
    onError: () => showToast({ text: t("spreadsheets.import.pickFailed"), isError: true }),
  });
  return {
    file,
    pickFile() {
      // The native module rejects a second call while its picker is open.
      if (!isPending) mutate();
    },
  };
}
