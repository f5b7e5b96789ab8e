import type { Billing } from "@/services/billing";

export const vendorlessBilling: Billing = { currentTier: async () => "free" };
