import { useIsFocused, useNavigation } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Gives its screen light status bar icons while it is mounted, for a photo behind the bar. */
export function LightStatusBar() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  // iOS asks the stack's top screen for the style, and that screen ignores StatusBar.
  useEffect(() => {
    if (Platform.OS !== "ios") return;
    navigation.setOptions({ statusBarStyle: "light" });
    return () => navigation.setOptions({ statusBarStyle: "auto" });
  }, [navigation]);

  return isFocused && <StatusBar style="light" />;
}
