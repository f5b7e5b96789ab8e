import { StyleSheet } from "react-native";

import type { PreviewAnimal } from "@/api/schema";
import { AnimalStatusBadge } from "@/components/breeding/animal-status-badge";
import { SexIcon } from "@/components/catalog/sex-icon";
import { AppText } from "@/components/ui/app-text";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useSpeciesName } from "@/hooks/catalog/use-catalog";
import { t } from "@/i18n";
import { formatMorphList } from "@/utils/breeding/record-text";
import { formatDate } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";

export function PreviewAnimalRow({ animal }: { animal: PreviewAnimal }) {
  const { name, sex, hatchDate, season, sireName, damName } = animal;
  const speciesName = useSpeciesName(animal.species, "shortName");
  const seasonText = season !== null && t("spreadsheets.review.season", { season });
  const parentText = joinWithDots(
    sireName && t("spreadsheets.review.sire", { name: sireName }),
    damName && t("spreadsheets.review.dam", { name: damName }),
  );
  return (
    <HStack accessible gap="md" align="flex-start" style={styles.row}>
      <VStack isFlexible>
        <HStack gap="xs">
          <AppText variant="cardTitle" style={styles.name}>
            {name}
          </AppText>
          <SexIcon sex={sex} />
        </HStack>
        <AppText variant="control">{formatMorphList(animal.morphs)}</AppText>
        <AppText variant="caption" color="mutedForeground">
          {joinWithDots(speciesName, t(`catalog.sex.${sex}`), hatchDate ? formatDate(hatchDate) : seasonText)}
        </AppText>
        {parentText ? (
          <AppText variant="caption" color="mutedForeground">
            {parentText}
          </AppText>
        ) : null}
      </VStack>
      <VStack gap="xs" align="flex-end">
        <AppText variant="caption" color="mutedForeground">
          {t("spreadsheets.review.rows", { count: 1, rowNumbers: animal.rowNumber })}
        </AppText>
        <AnimalStatusBadge status={animal.status} />
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacingScale.md },
  name: { flexShrink: 1 },
});
