import { useEffect, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/ui/app-text";
import { FooterBar } from "@/components/ui/footer-bar";
import { OverlayModal } from "@/components/ui/overlay-modal";
import { HStack } from "@/components/ui/stack";
import { useWindowInsets } from "@/components/ui/window-insets";
import { radiusScale, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook, useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

const ENTER_DISTANCE = 320;
const DISMISS_DISTANCE = 90;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface SheetState {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetState {
  title: string;
  /** A TextButton beside the title. */
  accessory?: ReactNode;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** Fills the screen, and leaves scrolling and margins to `children`: for a RecyclingList. */
  isFullHeight?: boolean;
  /** Called when the closing animation has ended. Android does not report it. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Sheet({ isOpen, onDismiss, ...panelProps }: SheetProps) {
  const styles = useStyles();
  const colors = useColorTokens();
  const insets = useWindowInsets();
  const { onClose } = panelProps;
  return (
    <OverlayModal isOpen={isOpen} onClose={onClose} onDismiss={onDismiss} backgroundColor={colors.backdrop}>
      {/* The keyboard covers the panel's padding for the home indicator. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.keyboardArea}>
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </OverlayModal>
  );
}

function SheetPanel({ title, accessory, footer, isFullHeight, onClose, children }: Omit<SheetProps, "isOpen">) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTER_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacingScale.sm,
    onUpdate: (event) => {
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, SLIDE_TIMING));
    },
  });

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const paddingBottom = spacingScale.lg + (footer ? 0 : insets.bottom);
  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { marginTop: insets.top + spacingScale.xxl },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <HStack gap="md" style={styles.header}>
            <AppText role="heading" variant="sectionTitle" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {accessory}
          </HStack>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <FooterBar>{footer}</FooterBar>}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keyboardArea: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radiusScale.sheet,
    borderTopRightRadius: radiusScale.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.outline}`,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: 38,
    height: 5,
    marginTop: spacingScale.sm,
    borderRadius: radiusScale.full,
    backgroundColor: colors.outline,
  },
  header: { minHeight: 56, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacingScale.xs },
  title: { flex: 1, fontSize: 24, lineHeight: 30 },
  content: { gap: spacingScale.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacingScale.xs },
}));
