import type { Magazine } from "@/api/schema";

export const SETUP_STEPS = ["cover", "story", "shopInfo", "listing"] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

export function listRemainingSteps(magazine: Magazine): SetupStep[] {
  const completionByStep: Record<SetupStep, boolean> = {
    cover: magazine.cover !== null,
    story: magazine.story !== null,
    shopInfo: magazine.offersPickup || magazine.offersShipping || magazine.policy !== null,
    listing: magazine.availableCount > 0,
  };
  return SETUP_STEPS.filter((step) => !completionByStep[step]);
}
