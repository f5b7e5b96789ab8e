import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { spacingScale } from "@/constants/layout";
import { useCurrentDate } from "@/hooks/use-current-date";
import { formatIsoDate } from "@/utils/calendar-date";
import { formatRelativeDay } from "@/utils/date-text";

export function DaySeparator({ date }: { date: Date }) {
  const currentDate = useCurrentDate();
  return (
    <AppText role="heading" variant="overline" color="mutedForeground" align="center" style={styles.day}>
      {formatRelativeDay(formatIsoDate(date), currentDate)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacingScale.lg, paddingBottom: spacingScale.md },
});
