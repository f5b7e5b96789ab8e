import type { ImportColumn, ImportProblem, ImportWarning } from "@/api/schema";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";

export function formatColumnName({ header, letter }: ImportColumn): string {
  return header || t("spreadsheets.review.column", { letter });
}

function formatRowNumbers(rowNumbers: number[], rowCount: number): string {
  const omittedCount = rowCount - rowNumbers.length;
  const values = { rowNumbers: rowNumbers.join(", ") };
  return omittedCount > 0
    ? t("spreadsheets.review.moreRows", { ...values, count: omittedCount })
    : t("spreadsheets.review.rows", { ...values, count: rowCount });
}

/** Returns "Row 4 · Column C · Sex". */
export function formatProblemLocation({ rowNumber, columnIndex }: ImportProblem, columns: ImportColumn[]): string {
  const column = columnIndex === null ? undefined : columns[columnIndex];
  const columnText = column && t("spreadsheets.review.column", { letter: column.letter });
  return joinWithDots(formatRowNumbers([rowNumber], 1), columnText, column?.header);
}

/** Returns "Rows 2, 5, 6 and 12 more: “2020”, “7/2025”". */
export function formatWarningExamples({ rowNumbers, rowCount, values }: ImportWarning): string {
  const quotedValues = values.map((value) => t("spreadsheets.review.quotedValue", { value }));
  return `${formatRowNumbers(rowNumbers, rowCount)}: ${quotedValues.join(", ")}`;
}
