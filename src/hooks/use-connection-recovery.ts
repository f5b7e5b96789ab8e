import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import type { ApiClient } from "@/api/client";
import { useApi } from "@/hooks/use-api";
import { useServices } from "@/hooks/use-services";
import { setIsOnline, useConnectionStore } from "@/state/connection-store";

const PROBE_INTERVAL_MS = 5_000;

/** Sends a request only for its effect: the API client records in the connection store whether it got a response. */
export async function probeServer(api: ApiClient): Promise<void> {
  await Promise.allSettled([api.GET("/health")]);
}

/** Probes the server while it is unreachable, and refetches when it is back or the app returns to the foreground. */
export function useConnectionRecovery(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { subscribeToNetwork } = useServices();
  const isOnline = useConnectionStore((state) => state.isOnline);

  useEffect(
    () => subscribeToNetwork((isConnected) => (isConnected ? void probeServer(api) : setIsOnline(false))),
    [api, subscribeToNetwork],
  );

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(() => void probeServer(api), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline]);

  useEffect(
    () =>
      useConnectionStore.subscribe((state) => {
        if (state.isOnline) void queryClient.invalidateQueries();
      }),
    [queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
    return () => subscription.remove();
  }, []);
}
