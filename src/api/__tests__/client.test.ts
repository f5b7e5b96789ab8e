import { createApiClient } from "@/api/client";
import { unwrapResponse } from "@/api/unwrap-response";
import { useAuthStore } from "@/state/auth-store";
import { setIsOnline, useConnectionStore } from "@/state/connection-store";
import { buildAccount } from "@/test/factories/accounts";
import { API_URL, createErrorResponse } from "@/test/fake-api";

function requestAccount(sendRequest: () => Promise<Response>, token = "current-token") {
  const tokenStore = { getToken: jest.fn(), setToken: jest.fn(), deleteToken: jest.fn() };
  const api = createApiClient({ apiUrl: API_URL, sendRequest, tokenStore }, token);
  return unwrapResponse(api.GET("/me")).catch((error: unknown) => error);
}

beforeEach(() => {
  useAuthStore.setState({ token: "current-token", account: buildAccount() });
  setIsOnline(true);
});

it("signs out when the current token is refused", async () => {
  await requestAccount(async () => createErrorResponse(401, "invalid_token"));

  expect(useAuthStore.getState().account).toBeNull();
});

it("stays signed in when an earlier token is refused", async () => {
  await requestAccount(async () => createErrorResponse(401, "invalid_token"), "earlier-token");

  expect(useAuthStore.getState().token).toBe("current-token");
});

it("goes offline when a request gets no response", async () => {
  await requestAccount(() => Promise.reject(new TypeError("Network request failed")));

  expect(useConnectionStore.getState().isOnline).toBe(false);
});

it("reports a proxy's error page as a network error", async () => {
  const error = await requestAccount(async () => new Response("<h1>Bad Gateway</h1>", { status: 502 }));

  expect(error).toMatchObject({ status: 502, code: "network_error" });
});
