import { useLocalSearchParams } from "expo-router";

import { NewListingScreen } from "@/components/listings/new-listing-screen";

export default function NewListingRoute() {
  const { animalId } = useLocalSearchParams<{ animalId?: string }>();
  return <NewListingScreen animalId={animalId} />;
}
