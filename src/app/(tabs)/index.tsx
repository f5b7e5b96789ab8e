import { DiscoverScreen } from "@/components/search/discover-screen";

export default function DiscoverRoute() {
  return <DiscoverScreen />;
}
