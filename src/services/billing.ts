import type { Tier } from "@/api/schema";

export interface Billing {
  currentTier: () => Promise<Tier>;
}
