import { createContext, use, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";

const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

/** Records the window's insets at the root. Inside a tab, the bottom inset also includes the tab bar. */
export function WindowInsetsProvider({ children }: { children: ReactNode }) {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>;
}

export function useWindowInsets(): EdgeInsets {
  return use(WindowInsetsContext);
}

/** Gives the content of a modal, which covers the tab bar, the window's insets. */
export function WindowInsetsScope({ children }: { children: ReactNode }) {
  return <SafeAreaInsetsContext value={useWindowInsets()}>{children}</SafeAreaInsetsContext>;
}
