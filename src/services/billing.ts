import type { Tier } from "@/api/schema";

export type PaidTier = Exclude<Tier, "free">;

export interface Plan {
  tier: PaidTier;
  /** A decimal string. */
  monthlyPrice: string;
  currency: string;
}

export type BillingResult =
  { status: "succeeded"; receipt: string } | { status: "cancelled" | "failed" | "nothingToRestore" | "unavailable" };

/** The store's side of a membership. A tier takes effect only when the server has verified its receipt. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (tier: PaidTier) => Promise<BillingResult>;
  restore: () => Promise<BillingResult>;
  /** Resolves to the tier that the store knows, which is ahead of the server's if a receipt was never delivered. */
  currentTier: () => Promise<Tier>;
}
