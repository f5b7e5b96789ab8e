import { preventAutoHideAsync } from "expo-splash-screen";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";
export { RootNavigator as default } from "@/components/shell/root-navigator";

// A link that starts the app opens on top of the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();
