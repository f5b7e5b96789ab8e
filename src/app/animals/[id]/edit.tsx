import { useLocalSearchParams } from "expo-router";

import { ExistingAnimalEditorScreen } from "@/components/breeding/animal-editor-screen";

export default function EditAnimalRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExistingAnimalEditorScreen animalId={id} />;
}
