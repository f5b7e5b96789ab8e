import { StyleSheet, View } from "react-native";

import { SexIcon } from "@/components/catalog/sex-icon";
import { AppText } from "@/components/ui/app-text";
import { HStack } from "@/components/ui/stack";
import { formatMorphList } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";

/** The three lines beside or below an animal's photo. */
export function AnimalCaption({ animal, facts }: { animal: LocalAnimal; facts: string }) {
  return (
    <View style={styles.lines}>
      <AppText variant="cardTitle" numberOfLines={1}>
        {animal.name}
      </AppText>
      <HStack gap="xs">
        <SexIcon sex={animal.sex} size={13} />
        <AppText variant="caption" numberOfLines={1} style={styles.facts}>
          {facts}
        </AppText>
      </HStack>
      <AppText variant="caption" color="mutedForeground" numberOfLines={1}>
        {formatMorphList(animal.morphs)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 1 },
  facts: { flex: 1 },
});
