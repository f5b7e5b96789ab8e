import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

/** Holds a screen's main buttons above the home indicator. */
export function FooterBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingBottom: insets.bottom + spacingScale.md }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    gap: spacingScale.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
