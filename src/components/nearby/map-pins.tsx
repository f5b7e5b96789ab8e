import { Image } from "expo-image";
import { View } from "react-native";

import type { Photo } from "@/api/schema";
import footMark from "@/assets/foot-mark.png";
import type { AreaMapMarker } from "@/components/nearby/map-markers";
import { AppText } from "@/components/ui/app-text";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";

const PIN_SHADOW = "0 1px 4px rgba(0, 0, 0, 0.35)";

interface MapPinProps {
  marker: AreaMapMarker;
  /** Called when a native map can take its bitmap of the pin. */
  onDrawn?: () => void;
}

export function MapPin({ marker: { pins, isSelected }, onDrawn }: MapPinProps) {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.shadowArea}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        {pins.length > 1 ? (
          <View onLayout={onDrawn} style={styles.count}>
            <AppText variant="numeric" color="brandForeground" allowFontScaling={false}>
              {pins.length}
            </AppText>
          </View>
        ) : (
          <PinPhoto photo={pins[0]?.photo} onDrawn={onDrawn} />
        )}
      </View>
    </View>
  );
}

/** The photo has no fade, because a native map takes a bitmap of the pin in `onDrawn`. */
function PinPhoto({ photo, onDrawn }: { photo?: Photo | null; onDrawn?: () => void }) {
  const styles = useStyles();
  const colors = useColorTokens();
  return (
    <Image
      alt=""
      source={photo?.thumbnailUrl ?? footMark}
      tintColor={photo ? undefined : colors.brand}
      onDisplay={onDrawn}
      onError={onDrawn}
      style={photo ? styles.photo : styles.mark}
    />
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
  count: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.full,
    backgroundColor: colors.brand,
  },
  photo: { flex: 1, borderRadius: radiusScale.full },
  mark: { flex: 1, margin: spacingScale.sm },
}));
