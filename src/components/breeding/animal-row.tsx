import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AnimalCaption } from "@/components/breeding/animal-caption";
import { AnimalStatusBadge } from "@/components/breeding/animal-status-badge";
import { SyncBadge } from "@/components/breeding/sync-badge";
import { Thumbnail } from "@/components/media/photo-image";
import { Icon } from "@/components/ui/icon";
import { VStack } from "@/components/ui/stack";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { useAnimalSummary } from "@/hooks/breeding/use-animal-summary";
import type { LocalAnimal } from "@/utils/breeding/record-types";

interface AnimalRowProps extends Pick<TouchableProps, "role" | "aria-checked" | "onPress"> {
  animal: LocalAnimal;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function AnimalRow({ animal, trailing, ...touchableProps }: AnimalRowProps) {
  const { facts, accessibilityLabel } = useAnimalSummary(animal);
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.row} {...touchableProps}>
      <Thumbnail photo={animal.photos[0]} size={60} />
      <VStack isFlexible>
        <AnimalCaption animal={animal} facts={facts} />
      </VStack>
      <VStack gap="xs">
        <AnimalStatusBadge status={animal.status} />
        <SyncBadge recordId={animal.id} />
      </VStack>
      {trailing ?? <Icon name="chevron-forward" size={16} color="mutedForeground" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacingScale.md, paddingVertical: 10 },
});
