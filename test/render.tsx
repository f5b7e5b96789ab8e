import { cleanup } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";

import { queryKeyRoots } from "@/api/query-keys";
import type { Account } from "@/api/schema";
import { AppProviders } from "@/components/shell/app-providers";
import { ToastHost } from "@/components/ui/toast-host";
import { AccountContext, useOptionalAccount } from "@/hooks/accounts/use-account";
import type { Services } from "@/services/types";
import { useAuthStore } from "@/state/auth-store";
import { setIsOnline } from "@/state/connection-store";
import { usePreferencesStore } from "@/state/preferences-store";
import { persistOptions, queryClient } from "@/state/query-cache";
import { deleteUserState } from "@/state/user-store";

import { buildAccount } from "./factories/accounts";
import { catalog } from "./factories/catalog";
import { createFakeApi, type ApiRoutes } from "./fake-api";
import { createFakeServices } from "./fake-services";

export interface RenderOptions {
  /** Null renders signed out. */
  account?: Account | null;
  routes?: ApiRoutes;
  services?: Partial<Services>;
}

afterEach(async () => {
  await cleanup();
  queryClient.clear();
  deleteUserState(buildAccount().id);
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  setIsOnline(true);
});

async function renderRoutes(context: Parameters<typeof renderRouter>[0], initialUrl: string, options: RenderOptions) {
  const { account = buildAccount() } = options;
  const { requests, sendRequest } = createFakeApi({
    "GET /health": {},
    "GET /me": () => account,
    "GET /catalog": catalog,
    ...options.routes,
  });
  const services = createFakeServices(sendRequest);
  const providedServices = { ...services, ...options.services };
  useAuthStore.setState({ account, token: account && "token" });
  await persistOptions.persister.removeClient();
  queryClient.setQueryData(queryKeyRoots.catalog, catalog);

  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders services={providedServices}>{children}</AppProviders>;
  }

  const view = await renderRouter(context, { initialUrl, wrapper: Wrapper });
  return { view, services, requests };
}

function TestLayout() {
  return (
    <AccountContext value={useOptionalAccount()}>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </AccountContext>
  );
}

/** Renders `element` as the only screen. Navigation is observable through `view.getPathname()`. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return renderRoutes({ _layout: TestLayout, index: () => element, "[...path]": () => null }, "/", options);
}

/** Renders the whole app at `url`. */
export function renderApp(url: string, options: RenderOptions = {}) {
  return renderRoutes("src/app", url, options);
}
