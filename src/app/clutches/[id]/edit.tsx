import { useLocalSearchParams } from "expo-router";

import { EditClutchScreen } from "@/components/season/clutch-editor-screens";

export default function EditClutchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditClutchScreen clutchId={id} />;
}
