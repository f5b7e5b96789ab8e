import { useMemo } from "react";

import { createApiClient, type ApiClient } from "@/api/client";
import { useServices } from "@/hooks/use-services";
import { useAuthStore } from "@/state/auth-store";

export function useApi(): ApiClient {
  const services = useServices();
  const token = useAuthStore((state) => state.token);
  return useMemo(() => createApiClient(services, token), [services, token]);
}
