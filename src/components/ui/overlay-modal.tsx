import { useIsFocused } from "expo-router";
import { useEffect, useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { WindowInsetsScope } from "@/components/ui/window-insets";

interface OverlayModalProps {
  isOpen: boolean;
  onClose: () => void;
  onDismiss?: () => void;
  backgroundColor: string;
  children: ReactNode;
}

/** A native modal over the whole window, with its own gesture root. Android's back button calls `onClose`. */
export function OverlayModal({ isOpen, onClose, onDismiss, backgroundColor, children }: OverlayModalProps) {
  const isScreenFocused = useIsFocused();

  // The modal would otherwise cover a screen that a link or a notification opens.
  useEffect(() => {
    if (isOpen && !isScreenFocused) onClose();
  }, [isOpen, isScreenFocused, onClose]);

  // Blurs the input behind the modal, before an input inside it takes the focus.
  useLayoutEffect(() => {
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
        <WindowInsetsScope>{children}</WindowInsetsScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
