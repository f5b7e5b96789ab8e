import { useLocalSearchParams } from "expo-router";

import { EggTrayScreen } from "@/components/season/egg-tray-screen";

export default function EggTrayRoute() {
  const { group } = useLocalSearchParams<{ group?: string }>();
  return <EggTrayScreen initialGroup={group === "hatched" ? group : "incubating"} />;
}
