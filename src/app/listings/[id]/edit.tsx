import { useLocalSearchParams } from "expo-router";

import { EditListingScreen } from "@/components/listings/edit-listing-screen";

export default function EditListingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditListingScreen listingId={id} />;
}
