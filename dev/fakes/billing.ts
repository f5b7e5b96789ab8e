import type { Billing, PaidTier } from "@/services/billing";
import { vendorlessBilling } from "@/services/device/billing";
import { addMonths } from "date-fns/addMonths";
import { randomUUID } from "expo-crypto";

/** The JSON that the server's FakeReceiptVerifier accepts. */
interface FakeReceipt {
  subscription_id: string;
  tier: PaidTier;
  expires_at: Date;
}

export interface FakeBilling extends Billing {
  /** Set it to choose how purchases end. */
  purchaseStatus: "succeeded" | "cancelled" | "failed" | "unavailable";
}

/** A store account with at most one subscription. */
export function createFakeBilling(): FakeBilling {
  let latestReceipt: FakeReceipt | null = null;

  const billing: FakeBilling = {
    purchaseStatus: "succeeded",
    getPlans: vendorlessBilling.getPlans,
    async purchase(tier) {
      if (billing.purchaseStatus !== "succeeded") return { status: billing.purchaseStatus };
      const subscriptionId = latestReceipt?.subscription_id ?? randomUUID();
      latestReceipt = { subscription_id: subscriptionId, tier, expires_at: addMonths(new Date(), 1) };
      return billing.restore();
    },
    restore: async () =>
      latestReceipt ? { status: "succeeded", receipt: JSON.stringify(latestReceipt) } : { status: "nothingToRestore" },
    currentTier: async () => latestReceipt?.tier ?? "free",
  };
  return billing;
}
