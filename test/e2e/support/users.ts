import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";
import createClient, { type Client } from "openapi-fetch";

import type { Account, AccountUpdate, paths, Tier } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { TOKEN_STORAGE_KEY } from "@/dev/browser/token-store";

/** Also the password of the demo users. */
export const PASSWORD = "lamella-demo";

export interface TestUser {
  token: string;
  account: Account;
  api: Client<paths>;
}

async function authenticateUser(
  apiUrl: string,
  path: "/auth/sign-up" | "/auth/sign-in",
  email: string,
): Promise<TestUser> {
  const anonymousApi = createClient<paths>({ baseUrl: apiUrl });
  const { token, user } = await unwrapResponse(anonymousApi.POST(path, { body: { email, password: PASSWORD } }));
  return {
    token,
    account: user,
    api: createClient<paths>({ baseUrl: apiUrl, headers: { Authorization: `Bearer ${token}` } }),
  };
}

type Profile = AccountUpdate & { tier?: Tier };

export async function createKeeper(apiUrl: string, { tier, ...profile }: Profile = {}): Promise<TestUser> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const user = await authenticateUser(apiUrl, "/auth/sign-up", email);
  if (tier) await fetch(`${apiUrl}/testing/set-tier?${new URLSearchParams({ email, tier })}`, { method: "POST" });
  const account = await unwrapResponse(user.api.PATCH("/me", { body: { displayName: "Mina", ...profile } }));
  return { ...user, account };
}

export function createBreeder(apiUrl: string, profile: Profile = {}): Promise<TestUser> {
  return createKeeper(apiUrl, { displayName: "Nora", isBreeder: true, shopName: "Fern Hollow", ...profile });
}

/** `key` is one of PROFILES in server/dev/demo/users.py. */
export function getDemoUser(apiUrl: string, key: string): Promise<TestUser> {
  return authenticateUser(apiUrl, "/auth/sign-in", `${key}@example.com`);
}

/** Opens `path` on a device where `user` is already signed in. */
export async function openAppAs(page: Page, user: TestUser, path = "/"): Promise<void> {
  const storageItems = {
    [TOKEN_STORAGE_KEY]: user.token,
    "lamella\\account": JSON.stringify({ state: { account: user.account }, version: 1 }),
  };
  // Any document of the app's origin gives access to its localStorage.
  await page.route("/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }), { times: 1 });
  await page.goto("/blank");
  await page.evaluate((items) => Object.assign(localStorage, items), storageItems);
  await page.goto(path);
}
