import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { Chip } from "@/components/ui/chip";
import { useColorSchemeName, useColorTokens } from "@/hooks/use-color-tokens";
import type { DatePickerProps } from "@/services/platform-components";
import { formatIsoDate, parseIsoDate } from "@/utils/calendar-date";
import { formatDate } from "@/utils/date-text";
import { joinWithCommas } from "@/utils/join-text";

export function NativeDatePicker({ label, value, minDate, maxDate, onChange }: DatePickerProps) {
  const colors = useColorTokens();
  const colorSchemeName = useColorSchemeName();
  const pickerProps = {
    value: parseIsoDate(value),
    minimumDate: minDate ? parseIsoDate(minDate) : undefined,
    maximumDate: maxDate ? parseIsoDate(maxDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(formatIsoDate(date)),
  };

  if (Platform.OS === "android") {
    return (
      <Chip
        label={formatDate(value)}
        accessibilityLabel={joinWithCommas(label, formatDate(value, "long"))}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, mode: "date" })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.brand}
      themeVariant={colorSchemeName}
    />
  );
}
