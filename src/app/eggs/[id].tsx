import { useLocalSearchParams } from "expo-router";

import { HatchlingScreen } from "@/components/season/hatchling-screen";

export default function HatchlingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HatchlingScreen eggId={id} />;
}
