import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PullToRefresh } from "@/components/ui/pull-to-refresh";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling body of a screen. The bottom inset includes the tab bar where there is one. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacingScale.xl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacingScale.lg, paddingHorizontal: SCREEN_MARGIN },
});
