import { StyleSheet } from "react-native";

import { EggRows } from "@/components/season/egg-rows";
import type { EggListProps } from "@/components/season/egg-well";
import { TrayCard } from "@/components/season/tray-card";
import { AppText } from "@/components/ui/app-text";
import { ContentSection, SectionHeading } from "@/components/ui/content-section";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";
import { formatClutchName, formatPairName, formatSeasonDate } from "@/utils/season/season-text";
import type { TrayRow } from "@/utils/season/tray-rows";

export function TrayRowItem({ row, onEggPress }: Pick<EggListProps, "onEggPress"> & { row: TrayRow }) {
  const currentDate = useCurrentDate();

  if (row.kind === "incubating") return <TrayCard clutch={row.clutch} eggs={row.eggs} onEggPress={onEggPress} />;
  if (row.kind === "dueDate") {
    return (
      <VStack style={styles.dueDate}>
        <SectionHeading
          title={t("season.tray.due", { date: formatSeasonDate(row.expectedHatch, currentDate) })}
          accessory={
            <AppText variant="overline" color="mutedForeground">
              {t("season.counts.eggs", { count: row.eggCount })}
            </AppText>
          }
        />
      </VStack>
    );
  }
  return (
    <VStack style={styles.resolvedClutch}>
      <ContentSection title={joinWithDots(formatPairName(row.clutch.pairing), formatClutchName(row.clutch))}>
        <EggRows eggs={row.eggs} onEggPress={onEggPress} />
      </ContentSection>
    </VStack>
  );
}

const styles = StyleSheet.create({
  // The list puts an equal gap below every item; a heading belongs closer to the card after it.
  dueDate: { top: spacingScale.xs, paddingHorizontal: spacingScale.xs },
  resolvedClutch: { paddingTop: spacingScale.xs },
});
