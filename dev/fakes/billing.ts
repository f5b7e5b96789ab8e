import type { Billing } from "@/services/billing";

export type FakeBilling = Billing;

export function createFakeBilling(): FakeBilling {
  return { currentTier: async () => "free" };
}
