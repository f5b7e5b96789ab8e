import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { ButtonAction } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { fontFamilies } from "@/constants/text-variants";

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
  accessibilityLabel?: string;
}

export function TextButton({ label, icon, onPress, color = "brand", accessibilityLabel = label }: TextButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={15} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacingScale.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  label: { flexShrink: 1, fontFamily: fontFamilies.bold },
});
