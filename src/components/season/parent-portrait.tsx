import { StyleSheet, View } from "react-native";

import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Scrim } from "@/components/ui/scrim";
import { HStack, VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { formatMorphList } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import type { ParentSex } from "@/utils/season/season-index";
import { formatParentName } from "@/utils/season/season-text";

export interface ParentPortraitProps {
  animal: LocalAnimal | undefined;
  sex: ParentSex;
  aspectRatio?: number;
}

export function ParentPortrait({ animal, sex, aspectRatio = 1 }: ParentPortraitProps) {
  const photo = animal?.photos[0];
  const textColor = photo ? "photoForeground" : "foreground";
  return (
    <VStack gap="xs">
      <View style={styles.frame}>
        <PhotoImage photo={photo} style={{ aspectRatio }} />
        {photo && <Scrim height="45%" />}
        <HStack gap="xs" style={styles.nameLine}>
          <AppText variant="cardTitle" color={textColor} numberOfLines={1} style={styles.name}>
            {formatParentName(animal)}
          </AppText>
          <Icon name={sex} size={15} color={textColor} />
        </HStack>
      </View>
      {animal && (
        <AppText variant="caption" color="mutedForeground" numberOfLines={2} style={styles.morphs}>
          {formatMorphList(animal.morphs)}
        </AppText>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radiusScale.input },
  nameLine: { position: "absolute", left: spacingScale.md, right: spacingScale.md, bottom: spacingScale.sm },
  name: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
  morphs: { paddingHorizontal: spacingScale.xs },
});
