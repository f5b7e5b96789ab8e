import { router, type Href } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { HStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { joinWithCommas } from "@/utils/join-text";
import { formatNumber } from "@/utils/number-text";

interface HubTileProps {
  href: Href;
  icon: IconName;
  title: string;
  caption: string;
  count?: number;
  isCaptionUrgent?: boolean;
}

export function HubTile({ href, icon, title, caption, count, isCaptionUrgent }: HubTileProps) {
  const countText = count !== undefined && formatNumber(count);
  return (
    <Card
      accessibilityLabel={joinWithCommas(title, countText, caption)}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <HStack justify="space-between">
        <IconCircle icon={icon} />
        <AppText variant="numericLarge">{countText}</AppText>
      </HStack>
      <View>
        <AppText variant="emphasis">{title}</AppText>
        <AppText variant="caption" color={isCaptionUrgent ? "destructive" : "mutedForeground"}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacingScale.lg, padding: 14 },
});
