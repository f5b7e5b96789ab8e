import { Touchable } from "@/components/ui/touchable";
import { radiusScale, RAISED_SHADOW } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import type { ToggleProps } from "@/services/platform-components";
import { View } from "react-native";

export function BrowserToggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.checkedTrack]}
    >
      <View style={styles.thumb} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 51, padding: 2, borderRadius: radiusScale.full, backgroundColor: colors.outline },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.brand },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radiusScale.full,
    backgroundColor: colors.photoForeground,
    boxShadow: RAISED_SHADOW,
  },
}));
