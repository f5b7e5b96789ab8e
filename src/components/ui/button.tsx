import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { toneColors } from "@/constants/colors";
import { MIN_TOUCH_SIZE, radiusScale, spacingScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

const variantColors = {
  primary: { text: "brandForeground", tint: "brand" },
  secondary: toneColors.brand,
  destructive: toneColors.destructive,
} as const;

/** What a button says and does. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof variantColors;
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  isCompact,
  isPending,
  isDisabled,
  style,
}: ButtonProps) {
  const colors = useColorTokens();
  const { text, tint } = isDisabled ? toneColors.neutral : variantColors[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compactButton, { backgroundColor: colors[tint] }, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isPending && <Icon name={icon} size={isCompact ? 16 : 18} color={text} />}
      <AppText variant="emphasis" color={text} align="center" style={[styles.label, isCompact && styles.compactLabel]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacingScale.sm,
    minHeight: 52,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
    borderRadius: radiusScale.full,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingHorizontal: spacingScale.md },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 15 },
});
