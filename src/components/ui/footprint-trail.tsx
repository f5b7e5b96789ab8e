import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import footMark from "@/assets/foot-mark.png";
import type { ColorName } from "@/constants/colors";
import { useColorTokens } from "@/hooks/use-color-tokens";

const FOOTPRINTS = [
  { right: 150, top: 58, rotate: "78deg" },
  { right: 112, top: -6, rotate: "40deg" },
  { right: 42, top: 40, rotate: "82deg" },
  { right: 0, top: -22, rotate: "44deg" },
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
