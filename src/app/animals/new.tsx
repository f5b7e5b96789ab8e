import { useLocalSearchParams } from "expo-router";

import { AnimalEditorScreen } from "@/components/breeding/animal-editor-screen";
import { SEXES } from "@/utils/breeding/animal-schema";

export default function NewAnimalRoute() {
  const params = useLocalSearchParams<{ sex?: string }>();
  return <AnimalEditorScreen initialSex={SEXES.find((sex) => sex === params.sex)} />;
}
