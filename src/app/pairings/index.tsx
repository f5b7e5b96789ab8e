import { PairingListScreen } from "@/components/season/pairing-list-screen";

export default function PairingsRoute() {
  return <PairingListScreen />;
}
