import { StyleSheet } from "react-native";

import type { ImportPreview, ImportWarningCode } from "@/api/schema";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { RowGroup } from "@/components/ui/row-group";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { isColumnLeftOut } from "@/utils/spreadsheets/import-columns";
import { formatColumnName, formatWarningExamples } from "@/utils/spreadsheets/import-text";

const WARNING_ICONS: Record<ImportWarningCode, IconName> = {
  unknown_header: "reorder-four-outline",
  skipped_row: "reorder-four-outline",
  single_cell_row: "reorder-four-outline",
  id_of_other_name: "finger-print-outline",
  id_as_name: "finger-print-outline",
  repeated_animal: "copy-outline",
  partial_date: "calendar-outline",
  uncertain_sex: "male-female-outline",
  unknown_status: "pricetag-outline",
  external_parent: "git-network-outline",
  several_parents: "git-network-outline",
  overridden_parent: "git-network-outline",
  unknown_species: "paw-outline",
  unknown_trait: "color-palette-outline",
};

export function ImportWarnings({ warnings, columns }: Pick<ImportPreview, "warnings" | "columns">) {
  const leftOutNames = columns.filter(isColumnLeftOut).map(formatColumnName);
  if (warnings.length === 0 && leftOutNames.length === 0) return null;
  return (
    <ContentSection title={t("spreadsheets.review.warnings")}>
      <RowGroup>
        {leftOutNames.length > 0 && (
          <WarningRow
            icon="eye-off-outline"
            title={t("spreadsheets.review.leftOut", { count: leftOutNames.length })}
            detail={leftOutNames.join(", ")}
          />
        )}
        {warnings.map((warning) => (
          <WarningRow
            key={warning.code}
            icon={WARNING_ICONS[warning.code]}
            title={t(`spreadsheets.warnings.${warning.code}`)}
            detail={formatWarningExamples(warning)}
          />
        ))}
      </RowGroup>
    </ContentSection>
  );
}

/** Unlike a ListRow, it never truncates its text. */
function WarningRow({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <HStack accessible gap="md" align="flex-start" style={styles.row}>
      <IconCircle icon={icon} tone="accent" size={34} />
      <VStack isFlexible>
        <AppText variant="control">{title}</AppText>
        <AppText variant="caption" color="mutedForeground">
          {detail}
        </AppText>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacingScale.md },
});
