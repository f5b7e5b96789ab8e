import { useLocalSearchParams } from "expo-router";

import { PairingScreen } from "@/components/season/pairing-screen";

export default function PairingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PairingScreen pairingId={id} />;
}
