import { clearInitialURL, getLinkingURL } from "expo-linking";
import { Platform } from "react-native";

/** On Android, expo-router waits 150 ms for the link that started the app, then opens "/". This read is synchronous. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  const launchUrl = initial ? getLinkingURL() : null;
  // The URL outlives its activity, so a later start from the launcher would open it again.
  if (Platform.OS === "android") clearInitialURL();
  return launchUrl ?? path;
}
