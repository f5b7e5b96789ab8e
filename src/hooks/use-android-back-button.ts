import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` instead of navigating. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== "android" || !isEnabled || !isFocused) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused, onPress]);
}
