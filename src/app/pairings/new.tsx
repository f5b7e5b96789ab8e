import { useLocalSearchParams } from "expo-router";

import { NewPairingScreen } from "@/components/season/pairing-editor-screens";

export default function NewPairingRoute() {
  const { maleId, femaleId } = useLocalSearchParams<{ maleId?: string; femaleId?: string }>();
  return <NewPairingScreen maleId={maleId} femaleId={femaleId} />;
}
