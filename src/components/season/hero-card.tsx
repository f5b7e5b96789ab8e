import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colorTokens } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { ColorSchemeContext } from "@/hooks/use-color-tokens";

/** A screen's leading card. It is dark green in both color schemes, so its content uses the dark tokens. */
export function HeroCard({ children }: { children: ReactNode }) {
  return (
    <View style={styles.card}>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderRadius: radiusScale.card,
    backgroundColor: colorTokens.dark.banner,
  },
});
