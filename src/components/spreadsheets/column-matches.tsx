import type { ImportColumn, ImportField } from "@/api/schema";
import { ActionSheet } from "@/components/ui/action-sheet";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ContentSection } from "@/components/ui/content-section";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { HStack } from "@/components/ui/stack";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";
import { joinWithCommas, joinWithDots } from "@/utils/join-text";
import { isColumnLeftOut } from "@/utils/spreadsheets/import-columns";
import { formatColumnName } from "@/utils/spreadsheets/import-text";

const FIELD_CHOICES: ImportField[] = [
  "ignored",
  "notes",
  "name",
  "id",
  "species",
  "sex",
  "morphs",
  "hets",
  "hatch_date",
  "season",
  "status",
  "sire",
  "dam",
  "sire_id",
  "dam_id",
  "external_sire",
  "external_dam",
];

interface ColumnMatchesProps {
  columns: ImportColumn[];
  onChange: (columnIndex: number, field: ImportField) => void;
}

/** The matched and the left-out columns. Each opens the choice of its field. */
export function ColumnMatches({ columns, onChange }: ColumnMatchesProps) {
  const { item: selectedColumn, sheetState, openItem } = useItemDisclosure<ImportColumn>();
  const selectedIndex = columns.findIndex((column) => column.letter === selectedColumn?.letter);
  const matchedColumns = columns.filter((column) => column.field !== "ignored");
  const leftOutColumns = columns.filter(isColumnLeftOut);

  return (
    <>
      {matchedColumns.length > 0 && (
        <ContentSection title={t("spreadsheets.columns.matched")}>
          <ColumnRows columns={matchedColumns} onSelect={openItem} />
        </ContentSection>
      )}
      {leftOutColumns.length > 0 && (
        <ContentSection title={t("spreadsheets.columns.leftOut")}>
          <AppText variant="caption" color="mutedForeground">
            {t("spreadsheets.columns.leftOutHint")}
          </AppText>
          <ColumnRows columns={leftOutColumns} onSelect={openItem} />
        </ContentSection>
      )}
      {selectedColumn && (
        <ActionSheet
          {...sheetState}
          title={t("spreadsheets.columns.sheetTitle", { column: formatColumnName(selectedColumn) })}
          actions={FIELD_CHOICES.map((field) => ({
            label: t(`spreadsheets.fields.${field}`),
            isSelected: field === selectedColumn.field,
            onPress: () => onChange(selectedIndex, field),
          }))}
        />
      )}
    </>
  );
}

function ColumnRows({ columns, onSelect }: { columns: ImportColumn[]; onSelect: (column: ImportColumn) => void }) {
  return (
    <RowGroup>
      {columns.map((column) => {
        const name = formatColumnName(column);
        const fieldLabel = t(`spreadsheets.fields.${column.field}`);
        return (
          <ListRow
            key={column.letter}
            title={name}
            subtitle={joinWithDots(...column.samples) || t("spreadsheets.columns.noValues")}
            accessibilityLabel={joinWithCommas(name, fieldLabel, ...column.samples)}
            trailing={
              <HStack gap="xs">
                {column.field !== "ignored" && <Badge label={fieldLabel} />}
                <Icon name="chevron-forward" size={16} color="mutedForeground" />
              </HStack>
            }
            onPress={() => onSelect(column)}
          />
        );
      })}
    </RowGroup>
  );
}
