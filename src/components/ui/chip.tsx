import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";
import { joinWithCommas } from "@/utils/join-text";

const textColors = {
  outlined: "foreground",
  muted: "mutedForeground",
  tinted: "brand",
  filled: "brandForeground",
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  /** A selected chip is filled, whatever its `variant`. */
  isSelected?: boolean;
  variant?: keyof typeof textColors;
  icon?: IconName;
  iconColor?: ColorName;
  trailingIcon?: IconName;
  /** Quiet text after the label, such as a count. */
  detail?: string;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected,
  variant = "outlined",
  icon,
  iconColor,
  trailingIcon,
  detail,
  accessibilityLabel,
}: ChipProps) {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const appearance = isSelected ? "filled" : variant;
  const color = textColors[appearance];

  function handlePress(): void {
    playHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? joinWithCommas(label, detail)}
      aria-checked={role === "button" ? undefined : isSelected === true}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, styles[appearance]]}>
        {icon && <Icon name={icon} size={15} color={isSelected ? color : (iconColor ?? color)} />}
        <AppText variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={isSelected ? color : "mutedForeground"}>
            {detail}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The padding extends the 36-point pill to a 44-point target, and is the gap between rows of chips.
  touchTarget: { maxWidth: "100%", paddingVertical: spacingScale.xs },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radiusScale.full,
    borderWidth: 1,
  },
  outlined: { backgroundColor: colors.card, borderColor: colors.outline },
  muted: { borderColor: colors.outline },
  tinted: { backgroundColor: colors.brandTint, borderColor: colors.brandTint },
  filled: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
