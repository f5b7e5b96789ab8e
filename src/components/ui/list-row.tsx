import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { joinWithCommas } from "@/utils/join-text";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Text at the end of the row, such as the current choice. */
  value?: string;
  icon?: IconName;
  /** A photo or an avatar. The title of such a row is bold. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconCircle icon={icon} size={34} tone={isDestructive ? "destructive" : "brand"} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.text}>
        <AppText
          variant={leading ? "emphasis" : "input"}
          color={isDestructive ? "destructive" : "foreground"}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="mutedForeground" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="control" color="mutedForeground" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={16} color="mutedForeground" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? joinWithCommas(title, subtitle, value)}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.md,
    minHeight: 54,
    paddingVertical: spacingScale.sm,
  },
  leading: { paddingVertical: spacingScale.xs },
  text: { flex: 1, gap: 1, paddingVertical: 2 },
  value: { maxWidth: "50%" },
});
