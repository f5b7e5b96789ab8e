import { buildMapMarkers, type AreaMapMarker } from "@/components/nearby/map-markers";
import { CenterDot, MapPin } from "@/components/nearby/map-pins";
import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import type { AreaMapProps } from "@/services/platform-components";
import { CIRCLE_FRACTION, KM_PER_DEGREE } from "@/utils/nearby/map-region";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Path, Pattern, Rect } from "react-native-svg";

/** Draws the circle and the pins at their true positions, with north at the top and without map tiles. */
export function BrowserAreaMap({ center, radiusKm, pins, selectedPinId, onPressPins, insets }: AreaMapProps) {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const visibleHeight = Math.max(0, height - insets.top - insets.bottom);
  const circle = {
    cx: width / 2,
    cy: insets.top + visibleHeight / 2,
    r: (Math.min(width, visibleHeight) * CIRCLE_FRACTION) / 2,
  };
  const pointsPerLatDegree = (circle.r / radiusKm) * KM_PER_DEGREE;
  const pointsPerLngDegree = pointsPerLatDegree * Math.cos((center.lat * Math.PI) / 180);
  const markers = circle.r > 0 ? buildMapMarkers(pins, selectedPinId, pointsPerLngDegree) : [];

  function projectMarker({ lat, lng }: AreaMapMarker): { left: number; top: number } {
    const lngOffset = ((lng - center.lng + 540) % 360) - 180;
    return {
      left: circle.cx + lngOffset * pointsPerLngDegree,
      top: circle.cy - (lat - center.lat) * pointsPerLatDegree,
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
      {markers.map((marker) => (
        <Touchable
          key={marker.key}
          aria-label={marker.label}
          onPress={() => onPressPins(marker.pins)}
          style={[styles.centered, projectMarker(marker), marker.isSelected && styles.selectedPin]}
        >
          <MapPin marker={marker} />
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
