import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";

/** Chips that wrap. */
export function ChipGroup(props: Omit<ViewProps, "style">) {
  return <View style={styles.wrapping} {...props} />;
}

/** One line of chips that scrolls out to the edges of a parent with the screen margin. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: spacingScale.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollerContent: { gap: spacingScale.sm, paddingHorizontal: SCREEN_MARGIN },
});
