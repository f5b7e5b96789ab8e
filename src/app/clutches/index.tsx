import { ClutchListScreen } from "@/components/season/clutch-list-screen";

export default function ClutchesRoute() {
  return <ClutchListScreen />;
}
