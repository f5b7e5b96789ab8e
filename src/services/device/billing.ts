import type { Billing, Plan } from "@/services/billing";
import { useAuthStore } from "@/state/auth-store";

const PLANS: Plan[] = [
  { tier: "plus", monthlyPrice: "4.99", currency: "USD" },
  { tier: "pro", monthlyPrice: "12.99", currency: "USD" },
];

/** Billing without a store: operators grant tiers with `lamella set-tier`. */
export const vendorlessBilling: Billing = {
  getPlans: async () => PLANS,
  purchase: async () => ({ status: "unavailable" }),
  restore: async () => ({ status: "unavailable" }),
  currentTier: async () => useAuthStore.getState().account?.tier ?? "free",
};
