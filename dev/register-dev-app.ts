import { createApp } from "@/create-app";
import type { Services } from "@/services/types";
import { registerRootComponent } from "expo";

import { createFakeBilling } from "./fakes/billing";
import { createFakePush } from "./fakes/push";

const DEV_API_PORT = 8000;

/** `host` is the machine that serves the bundle, which also runs the API. */
export function getDevApiUrl(host: string): string {
  return globalThis.lamellaApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${DEV_API_PORT}`;
}

/** Billing is always the fake. A phone keeps its own `push`, so that a development build shows notifications. */
export function registerDevApp(services: Omit<Services, "billing" | "push"> & Partial<Pick<Services, "push">>): void {
  const fakes = { billing: createFakeBilling(), push: createFakePush() };
  globalThis.lamellaFakes = fakes;
  registerRootComponent(createApp({ ...services, billing: fakes.billing, push: services.push ?? fakes.push }));
}
