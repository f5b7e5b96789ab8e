import { useLocalSearchParams } from "expo-router";

import { ScannedLabelScreen } from "@/components/labels/scanned-label-screen";

export default function ScannedLabelRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScannedLabelScreen recordId={id} />;
}
