import { useLocalSearchParams } from "expo-router";

import { BreederListingsScreen } from "@/components/breeders/breeder-listings-screen";

export default function BreederListingsRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <BreederListingsScreen key={slug} slug={slug} />;
}
