import { useLocalSearchParams } from "expo-router";

import { MagazineScreen } from "@/components/breeders/magazine-screen";

export default function MagazineRoute() {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <MagazineScreen key={slug} slug={slug} />;
}
