import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { toneColors, type Tone } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "brand", icon }: BadgeProps) {
  const colors = useColorTokens();
  const { text, tint } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radiusScale.full,
  },
});
