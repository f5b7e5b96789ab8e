import { router } from "expo-router";

import type { MembershipReason } from "@/utils/membership/tier-limits";

/** Opens Membership over the current screen, which keeps its draft and shows again after a purchase. */
export function openMembership(reason: MembershipReason, addedCount?: number): void {
  router.navigate({ pathname: "/membership", params: { reason, addedCount } });
}
