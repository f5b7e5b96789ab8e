import { ImportIntro } from "@/components/spreadsheets/import-intro";
import { ImportSteps } from "@/components/spreadsheets/import-steps";
import { StackScreen } from "@/components/ui/screen";
import { useSpreadsheetPicker } from "@/hooks/spreadsheets/use-spreadsheet-picker";
import { t } from "@/i18n";

export function ImportScreen() {
  const { file, pickFile } = useSpreadsheetPicker();
  return (
    <StackScreen
      title={t("spreadsheets.import.title")}
      offlineText={t("spreadsheets.import.offline")}
      isEditor={file !== undefined}
    >
      {file ? <ImportSteps key={file.uri} file={file} onPickFile={pickFile} /> : <ImportIntro onPickFile={pickFile} />}
    </StackScreen>
  );
}
