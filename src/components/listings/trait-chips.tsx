import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { IconCircle } from "@/components/ui/icon-circle";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet } from "@/components/ui/sheet";
import { HStack, VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useSpecies } from "@/hooks/catalog/use-catalog";
import { useItemDisclosure } from "@/hooks/use-item-disclosure";
import { t } from "@/i18n";
import { explainMorph } from "@/utils/listings/trait-explanation";
import { parseMorph } from "@/utils/morph-notation";

const TOPICS = [
  { topic: "looks", icon: "eye-outline" },
  { topic: "breeding", icon: "egg-outline" },
] as const;

/** One chip for each morph. A tap explains the trait. */
export function TraitChips({ speciesId, morphs }: { speciesId: string; morphs: readonly string[] }) {
  const species = useSpecies(speciesId);
  const sheet = useItemDisclosure<string>();
  const selectedMorph = sheet.item ?? "";
  const { kind, name, percent } = explainMorph(selectedMorph, species);

  return (
    <View style={styles.chips}>
      <ChipGroup>
        {morphs.map((morph) => (
          <Chip
            key={morph}
            label={morph}
            accessibilityLabel={t("listings.trait.explain", { morph })}
            variant={parseMorph(morph).isHet ? "outlined" : "tinted"}
            trailingIcon="information-circle-outline"
            onPress={() => sheet.openItem(morph)}
          />
        ))}
      </ChipGroup>
      <Sheet
        {...sheet.sheetState}
        title={selectedMorph}
        accessory={<Badge label={t(`listings.trait.${kind}.label`)} />}
      >
        <RowGroup>
          {TOPICS.map(({ topic, icon }) => (
            <HStack key={topic} accessible gap="md" align="flex-start" style={styles.topic}>
              <IconCircle icon={icon} size={34} />
              <VStack isFlexible gap="xs">
                <AppText variant="overline" color="mutedForeground">
                  {t(`listings.trait.${topic}`)}
                </AppText>
                <AppText>{t(`listings.trait.${kind}.${topic}`, { name, percent })}</AppText>
              </VStack>
            </HStack>
          ))}
        </RowGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the chips' touch targets.
  chips: { marginVertical: -spacingScale.xs },
  topic: { paddingVertical: spacingScale.lg },
});
