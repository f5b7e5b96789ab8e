import { useLocalSearchParams } from "expo-router";

import { NewClutchScreen } from "@/components/season/clutch-editor-screens";

export default function NewClutchRoute() {
  const { pairingId } = useLocalSearchParams<{ pairingId?: string }>();
  return <NewClutchScreen pairingId={pairingId} />;
}
