import { AppText } from "@/components/ui/app-text";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import type { DatePickerProps } from "@/services/platform-components";
import { formatDate } from "@/utils/date-text";
import { View } from "react-native";

export function BrowserDatePicker({ label, value, minDate, maxDate, onChange }: DatePickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <AppText variant="numeric">{formatDate(value)}</AppText>
      <input
        type="date"
        className="date-input"
        aria-label={label}
        value={value}
        min={minDate}
        max={maxDate ?? "9999-12-31"}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    paddingHorizontal: spacingScale.md,
    paddingVertical: spacingScale.sm,
    borderRadius: radiusScale.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
