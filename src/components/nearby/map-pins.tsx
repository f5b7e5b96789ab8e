import { Image } from "expo-image";
import { View } from "react-native";

import footMark from "@/assets/foot-mark.png";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import type { AreaMapPin } from "@/services/platform-components";

const PIN_SHADOW = "0 1px 4px rgba(0, 0, 0, 0.35)";

interface PhotoPinProps {
  pin: AreaMapPin;
  isSelected: boolean;
  onDrawn?: () => void;
}

/** The photo has no fade, because a native map takes a bitmap of the pin in `onDrawn`. */
export function PhotoPin({ pin: { photo }, isSelected, onDrawn }: PhotoPinProps) {
  const styles = useStyles();
  const colors = useColorTokens();
  return (
    <View collapsable={false} style={styles.shadowArea}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Image
          alt=""
          source={photo?.thumbnailUrl ?? footMark}
          tintColor={photo ? undefined : colors.brand}
          onDisplay={onDrawn}
          onError={onDrawn}
          style={photo ? styles.photo : styles.mark}
        />
      </View>
    </View>
  );
}

export function CenterDot() {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.shadowArea}>
      <View style={[styles.pin, styles.dot]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // A marker's bitmap clips whatever lies outside its view.
  shadowArea: { padding: spacingScale.xs },
  pin: {
    width: 46,
    height: 46,
    borderRadius: radiusScale.full,
    borderWidth: 3,
    borderColor: colors.photoForeground,
    backgroundColor: colors.card,
    boxShadow: PIN_SHADOW,
  },
  selectedPin: { width: 58, height: 58, borderColor: colors.accent },
  dot: { width: 18, height: 18, backgroundColor: colors.male },
  photo: { flex: 1, borderRadius: radiusScale.full },
  mark: { flex: 1, margin: spacingScale.sm },
}));
