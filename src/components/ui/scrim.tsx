import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, type DimensionValue } from "react-native";

const gradientColors = {
  top: ["rgba(8, 12, 8, 0.55)", "rgba(8, 12, 8, 0)"],
  bottom: ["rgba(8, 12, 8, 0)", "rgba(8, 12, 8, 0.62)", "rgba(8, 12, 8, 0.88)"],
} as const;

interface ScrimProps {
  edge?: keyof typeof gradientColors;
  height?: DimensionValue;
}

/** Darkens one edge of a photo, so that `photoForeground` text is legible on any picture. */
export function Scrim({ edge = "bottom", height = "60%" }: ScrimProps) {
  return <LinearGradient colors={gradientColors[edge]} style={[styles.scrim, { [edge]: 0, height }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
});
