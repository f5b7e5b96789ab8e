import { StyleSheet } from "react-native";

import { SeasonSelector } from "@/components/season/season-selector";
import { AppText } from "@/components/ui/app-text";
import { HStack } from "@/components/ui/stack";

export function SeasonListHeader({ summary }: { summary: string | false }) {
  return (
    <HStack gap="md">
      <SeasonSelector />
      <AppText variant="overline" color="mutedForeground" align="right" style={styles.summary}>
        {summary}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
