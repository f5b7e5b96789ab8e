import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { TextButton } from "@/components/ui/text-button";
import { radiusScale, RAISED_SHADOW, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import type { ToastContent } from "@/state/toast";

/** Clears the tab bar and a footer bar. */
const BOTTOM_CLEARANCE = 92;

const toastConfig: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottomOffset = Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;
  return <Toast type="app" position="bottom" bottomOffset={bottomOffset} config={toastConfig} />;
}

function ToastCard({ text, isError, action }: ToastContent) {
  const styles = useStyles();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role={isError ? "alert" : "status"} style={[styles.toast, isError && styles.errorToast]}>
      <Icon name={isError ? "alert-circle" : "checkmark-circle"} color="background" />
      <AppText variant="control" color="background" style={styles.text}>
        {text}
      </AppText>
      {action && <TextButton label={action.label} color="accentTint" onPress={runAction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.sm,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacingScale.lg,
    borderRadius: radiusScale.card,
    backgroundColor: colors.foreground,
    boxShadow: RAISED_SHADOW,
  },
  errorToast: { backgroundColor: colors.destructive },
  text: { flexShrink: 1, paddingVertical: 14 },
}));
