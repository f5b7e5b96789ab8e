import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import footMark from "@/assets/foot-mark.png";
import type { ColorName } from "@/constants/colors";
import { useColorTokens } from "@/hooks/use-color-tokens";

const FOOTPRINTS = [
  { right: 76, top: 64, rotate: "62deg" },
  { right: 62, top: -4, rotate: "20deg" },
  { right: -4, top: 14, rotate: "66deg" },
];

/** Faint gecko tracks across the top right of the parent, which must clip its content. */
export function FootprintTrail({ color }: { color: ColorName }) {
  const colors = useColorTokens();
  return (
    <View aria-hidden style={styles.trail}>
      {FOOTPRINTS.map(({ rotate, ...position }) => (
        <Image
          key={rotate}
          alt=""
          source={footMark}
          tintColor={colors[color]}
          style={[styles.footprint, position, { transform: [{ rotate }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { position: "absolute", inset: 0, opacity: 0.12, pointerEvents: "none" },
  footprint: { position: "absolute", width: 62, height: 62 },
});
