import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AnimalCaption } from "@/components/breeding/animal-caption";
import { AnimalStatusBadge } from "@/components/breeding/animal-status-badge";
import { SyncBadge } from "@/components/breeding/sync-badge";
import { PhotoImage } from "@/components/media/photo-image";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useAnimalSummary } from "@/hooks/breeding/use-animal-summary";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export function AnimalTile({ animal }: { animal: LocalAnimal }) {
  const { facts, accessibilityLabel } = useAnimalSummary(animal);
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => router.navigate(`/animals/${animal.id}`)}>
      <PhotoImage photo={animal.photos[0]} style={styles.photo} />
      <VStack gap="xs" style={styles.badges}>
        <AnimalStatusBadge status={animal.status} />
        <SyncBadge recordId={animal.id} />
      </VStack>
      <View style={styles.caption}>
        <AnimalCaption animal={animal} facts={facts} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1, borderRadius: radiusScale.card },
  badges: { position: "absolute", top: spacingScale.sm, left: spacingScale.sm },
  caption: { padding: 2, paddingTop: spacingScale.sm },
});
