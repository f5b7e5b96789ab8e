import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import type { PhotoDraft } from "@/api/upload-photo";
import footMark from "@/assets/foot-mark.png";
import { PhotoImage } from "@/components/media/photo-image";
import { colorTokens } from "@/constants/colors";

const GRADIENT_COLORS = [colorTokens.light.brand, colorTokens.dark.brandForeground] as const;
const TRAIL_STEPS = [
  { top: 232, right: 222, rotate: "5deg" },
  { top: 196, right: 92, rotate: "50deg" },
  { top: 92, right: 150, rotate: "5deg" },
  { top: 58, right: 20, rotate: "50deg" },
  { top: -44, right: 78, rotate: "5deg" },
];

/** Fills its parent with the cover photo, or with footprints on the brand's green. */
export function CoverBackdrop({ cover }: { cover: PhotoDraft | null }) {
  if (cover) return <PhotoImage isFullSize photo={cover} style={styles.backdrop} />;
  return (
    <LinearGradient aria-hidden colors={GRADIENT_COLORS} style={styles.backdrop}>
      {TRAIL_STEPS.map(({ rotate, ...position }) => (
        <Image
          key={position.top}
          alt=""
          source={footMark}
          style={[styles.footprint, position, { transform: [{ rotate }] }]}
        />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, overflow: "hidden" },
  footprint: { position: "absolute", width: 96, height: 96, opacity: 0.13 },
});
