import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

import { getErrorText } from "@/api/error-text";

const TOAST_DURATION_MS = 3_500;
const ACTION_TOAST_DURATION_MS = 7_000;

export interface ToastContent {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** An open sheet covers the toast, so a sheet shows its own errors in a Notice. */
export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.text);
  Toast.show({
    type: "app",
    props: content,
    visibilityTime: content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function showErrorToast(error: unknown): void {
  showToast({ text: getErrorText(error), isError: true });
}
