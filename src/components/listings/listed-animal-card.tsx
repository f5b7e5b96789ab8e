import { StyleSheet } from "react-native";

import { SexIcon } from "@/components/catalog/sex-icon";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { formatAge } from "@/utils/animal-text";
import { formatMorphList } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { joinWithDots } from "@/utils/join-text";

type ListedAnimal = Pick<LocalAnimal, "name" | "species" | "morphs" | "sex" | "hatchDate" | "photos">;

/** The animal of a listing form, and what the listing makes public of its record. */
export function ListedAnimalCard({ animal }: { animal: ListedAnimal }) {
  const speciesName = useSpeciesName(animal.species, "shortName");
  const age = formatAge(animal.hatchDate, useCurrentDate(), "short");
  return (
    <Card style={styles.card}>
      <HStack accessible gap="md">
        <Thumbnail photo={animal.photos[0]} size={96} />
        <VStack isFlexible gap="xs">
          <AppText variant="sectionTitle" numberOfLines={1}>
            {animal.name}
          </AppText>
          <AppText variant="control" numberOfLines={2}>
            {formatMorphList(animal.morphs)}
          </AppText>
          <HStack gap="xs">
            <SexIcon sex={animal.sex} size={13} />
            <AppText variant="caption" color="mutedForeground" style={styles.facts}>
              {joinWithDots(t(`catalog.sex.${animal.sex}`), age, speciesName)}
            </AppText>
          </HStack>
        </VStack>
      </HStack>
      <Divider />
      <AppText variant="caption" color="mutedForeground">
        {t("listings.form.fromRecord")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.md, padding: spacingScale.md },
  facts: { flex: 1 },
});
