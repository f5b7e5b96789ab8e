import { useLocalSearchParams } from "expo-router";

import { MembershipScreen } from "@/components/membership/membership-screen";
import { parseMembershipReason } from "@/utils/membership/tier-limits";

export default function MembershipRoute() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <MembershipScreen reason={parseMembershipReason(reason)} />;
}
