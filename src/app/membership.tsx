import { useLocalSearchParams } from "expo-router";

import { MembershipScreen } from "@/components/membership/membership-screen";
import { parseMembershipNeed } from "@/utils/membership/tier-limits";

export default function MembershipRoute() {
  const params = useLocalSearchParams<{ reason?: string; addedCount?: string }>();
  return <MembershipScreen need={parseMembershipNeed(params)} />;
}
