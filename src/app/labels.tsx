import { useLocalSearchParams } from "expo-router";

import { LabelsScreen } from "@/components/labels/labels-screen";

export default function LabelsRoute() {
  const { animalIds, eggIds } = useLocalSearchParams<{ animalIds?: string; eggIds?: string }>();
  return <LabelsScreen initialIds={{ animals: animalIds?.split(",") ?? [], eggs: eggIds?.split(",") ?? [] }} />;
}
