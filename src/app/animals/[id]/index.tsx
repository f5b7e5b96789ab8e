import { useLocalSearchParams } from "expo-router";

import { AnimalRecordScreen } from "@/components/breeding/animal-record-screen";

export default function AnimalRecordRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnimalRecordScreen animalId={id} />;
}
