import type { ImportColumn, ImportField, ImportPreview } from "@/api/schema";

const REPEATABLE_FIELDS: ImportField[] = ["morphs", "notes", "ignored"];

/** Returns `fields` with `field` at `columnIndex`. A field that only one column can have leaves its previous column. */
export function assignColumnField(fields: ImportField[], columnIndex: number, field: ImportField): ImportField[] {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && !REPEATABLE_FIELDS.includes(field) ? "ignored" : currentField;
  });
}

export function isColumnLeftOut({ field, samples }: ImportColumn): boolean {
  return field === "ignored" && samples.length > 0;
}

/** Returns the first choice without which the file cannot be read. */
export function findMissingChoice(
  { columns, dateQuestion, needsDefaultSpecies }: ImportPreview,
  defaultSpecies: string | null | undefined,
): "nameColumn" | "dateOrder" | "species" | null {
  if (!columns.some(({ field }) => field === "name" || field === "id")) return "nameColumn";
  if (dateQuestion?.order === null) return "dateOrder";
  return needsDefaultSpecies && !defaultSpecies ? "species" : null;
}
