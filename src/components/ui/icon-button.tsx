import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, radiusScale, RAISED_SHADOW } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

const iconColors = {
  raised: "foreground",
  primary: "brandForeground",
  tinted: "brand",
  plain: "mutedForeground",
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  color?: ColorName;
  /** Marks something unread. `label` must say so too. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = "raised", color, hasDot, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color ?? iconColors[variant]} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.full,
  },
  raised: { backgroundColor: colors.card, boxShadow: RAISED_SHADOW },
  primary: { backgroundColor: colors.brand },
  tinted: { backgroundColor: colors.brandTint },
  plain: {},
  disabled: { opacity: 0.4 },
  dot: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 12,
    height: 12,
    borderRadius: radiusScale.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
