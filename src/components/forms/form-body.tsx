import { createContext, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FooterBar } from "@/components/ui/footer-bar";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";

/** Room between the caret and the keyboard for the footer bar and a line of error text. */
const CARET_CLEARANCE = 124;

export const ScrollToFieldContext = createContext<((field: ComponentRef<typeof View>) => void) | null>(null);

/** Scrolling fields and a footer, neither of which the keyboard covers. */
export function FormBody({ children, footer }: { children: ReactNode; footer: ReactNode }) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);

  function scrollToField(field: ComponentRef<typeof View>): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y: y - spacingScale.xxl }));
  }

  return (
    <>
      <KeyboardAwareScrollView ref={scrollViewRef} bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <FooterBar>{footer}</FooterBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
});
