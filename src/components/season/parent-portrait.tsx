import { StyleSheet } from "react-native";

import { AnimalPortrait } from "@/components/breeding/animal-portrait";
import { AppText } from "@/components/ui/app-text";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { formatMorphList } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import type { ParentSex } from "@/utils/season/season-index";
import { formatParentName } from "@/utils/season/season-text";

export interface ParentPortraitProps {
  animal: LocalAnimal | undefined;
  sex: ParentSex;
  aspectRatio?: number;
}

export function ParentPortrait({ animal, sex, aspectRatio }: ParentPortraitProps) {
  return (
    <VStack gap="xs">
      <AnimalPortrait name={formatParentName(animal)} sex={sex} photo={animal?.photos[0]} aspectRatio={aspectRatio} />
      {animal && (
        <AppText variant="caption" color="mutedForeground" numberOfLines={2} style={styles.morphs}>
          {formatMorphList(animal.morphs)}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  morphs: { paddingHorizontal: spacingScale.xs },
});
