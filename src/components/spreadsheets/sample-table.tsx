import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

/** An illustration of a spreadsheet. */
export function SampleTable() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.table}>
      {t("spreadsheets.intro.sampleRows", { returnObjects: true }).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((text, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, rowIndex === 0 && styles.headerCell]}>
              <AppText variant={rowIndex === 0 ? "badge" : "caption"} numberOfLines={1} allowFontScaling={false}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  table: { gap: 1, borderRadius: radiusScale.thumbnail, backgroundColor: colors.outline, overflow: "hidden" },
  row: { flexDirection: "row", gap: 1 },
  cell: { flex: 1, paddingLeft: spacingScale.md, paddingVertical: 6, backgroundColor: colors.card },
  headerCell: { backgroundColor: colors.muted },
}));
