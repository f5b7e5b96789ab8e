import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";

import { AccountGate } from "@/components/accounts/account-gate";
import { BreederGate } from "@/components/accounts/breeder-gate";
import { BackgroundTasks } from "@/components/shell/background-tasks";
import { ToastHost } from "@/components/ui/toast-host";
import { WindowInsetsProvider } from "@/components/ui/window-insets";
import { fontAssets } from "@/constants/text-variants";
import { useColorSchemeName, useColorTokens } from "@/hooks/use-color-tokens";

/** The targets of shared links. Every other route needs an account. */
const PUBLIC_ROUTE_PATTERN = /^(\+not-found|b\/\[slug\]\/(index|listings|reviews)|l\/\[id\]|a\/\[id\])$/;
const BREEDER_ROUTE_PATTERN =
  /^(animals|clutches|eggs|export|import|inbreeding|labels|listings|magazine|pairings|pending-edits)(\/|$)/;

export function RootNavigator() {
  const colors = useColorTokens();
  const isDark = useColorSchemeName() === "dark";
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <WindowInsetsProvider>
        <StatusBar style={isDark ? "light" : "dark"} />
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => (
            <AccountGate isPublic={PUBLIC_ROUTE_PATTERN.test(route.name)}>
              {BREEDER_ROUTE_PATTERN.test(route.name) ? <BreederGate>{children}</BreederGate> : children}
            </AccountGate>
          )}
        />
        <BackgroundTasks />
        <ToastHost />
      </WindowInsetsProvider>
    </ThemeProvider>
  );
}
