import { useState } from "react";

import { isTransientError } from "@/api/api-error";
import { getErrorText } from "@/api/error-text";
import type { SpreadsheetFile } from "@/api/upload-spreadsheet";
import { ColumnStep } from "@/components/spreadsheets/column-step";
import { ImportHeader, type ImportStep } from "@/components/spreadsheets/import-header";
import { ImportIntro } from "@/components/spreadsheets/import-intro";
import { ImportSuccess } from "@/components/spreadsheets/import-success";
import { ProblemStep } from "@/components/spreadsheets/problem-step";
import { ReviewStep } from "@/components/spreadsheets/review-step";
import { QueryError } from "@/components/ui/query-error";
import { ScrollContent } from "@/components/ui/scroll-content";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useImportDraft } from "@/hooks/spreadsheets/use-import-draft";
import { useImportSubmission } from "@/hooks/spreadsheets/use-import-submission";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";

/** Selects what to show for a picked file. */
export function ImportSteps({ file, onPickFile }: { file: SpreadsheetFile; onPickFile: () => void }) {
  const [step, setStep] = useState<ImportStep>("columns");
  const draft = useImportDraft(file);
  const submission = useImportSubmission(file, draft.options);
  const { preview, error } = draft;
  // After a lost response, the preview that the reconnect refetches shows whether the server stored the import.
  const isImported = submission.result !== undefined || (submission.error !== null && preview?.counts.newCount === 0);
  const showColumns = () => setStep("columns");
  useAndroidBackButton(step === "review" && !isImported, showColumns);

  const header = <ImportHeader fileName={file.name} rowCount={preview?.rowCount} step={step} onPickFile={onPickFile} />;

  if (isImported) return <ImportSuccess newCount={submission.result?.newCount ?? 0} onPickFile={onPickFile} />;
  if (error && !isTransientError(error)) {
    return <ImportIntro rejection={{ title: file.name, text: getErrorText(error) }} onPickFile={onPickFile} />;
  }
  if (!preview) {
    return (
      <ScrollContent>
        {header}
        {error ? <QueryError error={error} onRetry={draft.retryPreview} /> : <RowsSkeleton />}
      </ScrollContent>
    );
  }
  if (step === "columns") {
    return <ColumnStep header={header} draft={draft} preview={preview} onContinue={() => setStep("review")} />;
  }
  if (preview.problemCount > 0) {
    return <ProblemStep header={header} preview={preview} onBack={showColumns} onPickFile={onPickFile} />;
  }
  return <ReviewStep header={header} preview={preview} submission={submission} onBack={showColumns} />;
}
