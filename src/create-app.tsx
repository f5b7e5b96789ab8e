import { ExpoRoot } from "expo-router";
import type { ComponentType } from "react";

import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/services/types";
import { restoreAuthSession } from "@/state/auth-store";

const routeContext = require.context("./app");

export function createApp(services: Services): ComponentType {
  restoreAuthSession(services.tokenStore);

  return function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
