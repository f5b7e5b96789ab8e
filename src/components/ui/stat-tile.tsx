import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { HStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { joinWithCommas } from "@/utils/join-text";

interface StatTileProps {
  label: string;
  value: string;
  caption?: string;
  /** An icon before the value. */
  leading?: ReactNode;
}

export function StatTile({ label, value, caption, leading }: StatTileProps) {
  return (
    <Card accessibilityLabel={joinWithCommas(label, value, caption)} style={styles.tile}>
      <AppText variant="overline" color="mutedForeground" style={styles.label}>
        {label}
      </AppText>
      <HStack gap="sm">
        {leading}
        <AppText variant="numeric" style={styles.value}>
          {value}
        </AppText>
      </HStack>
      {caption ? (
        <AppText variant="caption" color="mutedForeground">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacingScale.md },
  label: { marginBottom: 6 },
  value: { flexShrink: 1 },
});
