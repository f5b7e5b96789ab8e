import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ProgressBar } from "@/components/ui/progress-bar";
import { HStack, VStack } from "@/components/ui/stack";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatHatchCountdown, getHatchCountdown } from "@/utils/season/hatch-countdown";
import type { IncubatingClutch } from "@/utils/season/season-index";

const phaseTones = { distant: "brand", soon: "accent", due: "accent", overdue: "destructive" } as const;

export function CountdownBadge({ clutch }: { clutch: IncubatingClutch }) {
  const countdown = getHatchCountdown(clutch.expectedHatch, useCurrentDate());
  return <Badge label={formatHatchCountdown(countdown)} tone={phaseTones[countdown.phase]} />;
}

export function IncubationProgress({ clutch }: { clutch: IncubatingClutch }) {
  const { phase, remainingDays } = getHatchCountdown(clutch.expectedHatch, useCurrentDate());
  const { incubationDays } = clutch;
  // A lay date is tomorrow's for a user who has since traveled west.
  const elapsedDays = Math.max(0, incubationDays - remainingDays);

  return (
    <VStack gap="sm">
      <ProgressBar
        label={t("season.clutch.incubation")}
        fraction={elapsedDays / incubationDays}
        color={phaseTones[phase]}
      />
      <HStack gap="sm" justify="space-between" style={styles.status}>
        <AppText variant="caption" color="mutedForeground">
          {t("season.countdown.progress", { elapsedDays, incubationDays })}
        </AppText>
        <CountdownBadge clutch={clutch} />
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  status: { flexWrap: "wrap" },
});
