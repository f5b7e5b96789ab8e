import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ColorSchemeContext } from "@/hooks/use-color-tokens";
import { CurrentDateContext, useCurrentDateSource } from "@/hooks/use-current-date";
import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/services/types";
import { usePreferencesStore } from "@/state/preferences-store";
import { persistOptions, queryClient } from "@/state/query-cache";

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const currentDate = useCurrentDateSource();
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";

  // Alerts, pickers and the keyboard follow the system's scheme, so the preference is applied there too.
  useEffect(() => services.applyAppearance(appearance), [services, appearance]);

  return (
    <ServicesContext value={services}>
      <ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>
        <CurrentDateContext value={currentDate}>
          <PersistQueryClientProvider
            client={queryClient}
            persistOptions={persistOptions}
            onSuccess={() => void queryClient.invalidateQueries()}
          >
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </PersistQueryClientProvider>
        </CurrentDateContext>
      </ColorSchemeContext>
    </ServicesContext>
  );
}
