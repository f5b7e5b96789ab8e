import { useLocalSearchParams } from "expo-router";

import { EditPairingScreen } from "@/components/season/pairing-editor-screens";

export default function EditPairingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPairingScreen pairingId={id} />;
}
