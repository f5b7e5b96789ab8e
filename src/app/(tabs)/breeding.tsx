import { BreedingHubScreen } from "@/components/season/breeding-hub-screen";

export default function BreedingRoute() {
  return <BreedingHubScreen />;
}
