import { useLocalSearchParams } from "expo-router";

import { ClutchScreen } from "@/components/season/clutch-screen";

export default function ClutchRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClutchScreen clutchId={id} />;
}
