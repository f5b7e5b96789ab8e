import createClient, { type Client, type Middleware } from "openapi-fetch";

import type { paths } from "@/api/schema";
import type { Services } from "@/services/types";
import { endAuthSession, useAuthStore } from "@/state/auth-store";
import { setIsOnline } from "@/state/connection-store";

const REQUEST_TIMEOUT_MS = 30_000;
/** What a reverse proxy answers when the server is down. */
const GATEWAY_STATUSES = [502, 504];

export type ApiClient = Client<paths>;

/** A client is bound to one `token`, so that work started by one user is never sent as the next. */
export function createApiClient(
  services: Pick<Services, "apiUrl" | "sendRequest" | "tokenStore">,
  token: string | null,
): ApiClient {
  const statusMiddleware: Middleware = {
    // Must return nothing: openapi-fetch rejects a returned expo/fetch response, which does not extend Response.
    onResponse({ response }) {
      setIsOnline(!GATEWAY_STATUSES.includes(response.status));
      const isCurrentToken = token !== null && token === useAuthStore.getState().token;
      if (response.status === 401 && isCurrentToken) endAuthSession(services.tokenStore);
    },
    onError() {
      setIsOnline(false);
    },
  };

  async function fetchWithTimeout(request: Request): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await services.sendRequest(request, { signal: controller.signal });
    } finally {
      clearTimeout(timer);
    }
  }

  const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
  const client = createClient<paths>({ baseUrl: services.apiUrl, headers, fetch: fetchWithTimeout });
  client.use(statusMiddleware);
  return client;
}
