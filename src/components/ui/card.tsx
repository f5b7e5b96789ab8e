import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Makes a screen reader read the card as one element. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps) {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return (
    <View accessible={accessibilityLabel !== undefined} aria-label={accessibilityLabel} style={[styles.card, style]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacingScale.lg,
    borderRadius: radiusScale.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
