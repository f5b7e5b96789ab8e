import { useLocalSearchParams } from "expo-router";

import { InbreedingScreen } from "@/components/inbreeding/inbreeding-screen";

export default function InbreedingRoute() {
  const { firstAnimalId, secondAnimalId } = useLocalSearchParams<{ firstAnimalId?: string; secondAnimalId?: string }>();
  return <InbreedingScreen initialFirstId={firstAnimalId} initialSecondId={secondAnimalId} />;
}
