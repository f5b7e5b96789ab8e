import { CenterDot, PhotoPin } from "@/components/nearby/map-pins";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import type { AreaMapPin, AreaMapProps } from "@/services/platform-components";
import { CIRCLE_FRACTION, KM_PER_DEGREE } from "@/utils/nearby/map-region";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Path, Pattern, Rect } from "react-native-svg";

/** Draws the circle and the pins at their true positions, with north at the top and without map tiles. */
export function BrowserAreaMap({ center, radiusKm, pins, selectedPinId, onSelectPin, insets }: AreaMapProps) {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const visibleHeight = Math.max(0, height - insets.top - insets.bottom);
  const circle = {
    cx: width / 2,
    cy: insets.top + visibleHeight / 2,
    r: (Math.min(width, visibleHeight) * CIRCLE_FRACTION) / 2,
  };

  function projectPin({ lat, lng }: AreaMapPin): { left: number; top: number } {
    const pixelsPerDegree = (circle.r / radiusKm) * KM_PER_DEGREE;
    const lngOffset = ((lng - center.lng + 540) % 360) - 180;
    return {
      left: circle.cx + lngOffset * Math.cos((lat * Math.PI) / 180) * pixelsPerDegree,
      top: circle.cy - (lat - center.lat) * pixelsPerDegree,
    };
  }

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={[StyleSheet.absoluteFill, styles.map]}>
      <RangeChart {...circle} />
      <AppText
        aria-hidden
        variant="badge"
        color="brand"
        style={[styles.centered, styles.north, { left: circle.cx, top: circle.cy - circle.r }]}
      >
        N
      </AppText>
      <View style={[styles.centered, { left: circle.cx, top: circle.cy }]}>
        <CenterDot />
      </View>
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          aria-label={t("nearby.pin", { name: pin.name })}
          onPress={() => onSelectPin(pin.id)}
          style={[styles.centered, projectPin(pin), pin.id === selectedPinId && styles.selectedPin]}
        >
          <PhotoPin pin={pin} isSelected={pin.id === selectedPinId} />
        </Touchable>
      ))}
    </View>
  );
}

function RangeChart({ cx, cy, r }: { cx: number; cy: number; r: number }) {
  const colors = useColorTokens();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <Pattern id="grid" x={cx} y={cy} width={48} height={48} patternUnits="userSpaceOnUse">
          <Path d="M48 0H0V48" fill="none" stroke={colors.card} strokeOpacity={0.7} strokeWidth={3} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#grid)" />
      <Circle cx={cx} cy={cy} r={r} fill={colors.brand} fillOpacity={0.1} stroke={colors.brand} strokeOpacity={0.55} />
      <Circle cx={cx} cy={cy} r={(r * 2) / 3} fill={colors.brand} fillOpacity={0.05} />
      <Circle cx={cx} cy={cy} r={r / 3} fill={colors.brand} fillOpacity={0.06} />
    </Svg>
  );
}

const useStyles = createStylesHook((colors) => ({
  map: { overflow: "hidden", backgroundColor: colors.brandTint },
  centered: { position: "absolute", transform: "translate(-50%, -50%)" },
  north: {
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.full,
    backgroundColor: colors.card,
  },
  selectedPin: { zIndex: 1 },
}));
