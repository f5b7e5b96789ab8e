import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AncestorTile } from "@/components/breeding/ancestor-tile";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { t } from "@/i18n";
import { buildPedigree, countRecordedGenerations, type PedigreeAncestor } from "@/utils/breeding/pedigree";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export function PedigreeSection({ animal }: { animal: LocalAnimal }) {
  const records = useBreedingRecords();
  const egg = records.eggs.get(animal.id);
  const clutchLink = egg && (
    <TextButton
      label={t("breeding.pedigree.viewClutch")}
      onPress={() => router.navigate(`/clutches/${egg.clutchId}`)}
    />
  );
  return (
    <ContentSection isProminent title={t("breeding.pedigree.title")} accessory={clutchLink}>
      <PedigreeChart animalId={animal.id} parents={buildPedigree(records, animal)} />
    </ContentSection>
  );
}

/** Reads left to right with the sire's line above the dam's, as a paper pedigree does. */
function PedigreeChart({ animalId, parents }: { animalId: string; parents: PedigreeAncestor[] }) {
  const generationCount = countRecordedGenerations(parents);
  if (generationCount === 0) {
    return (
      <RowGroup>
        <ListRow
          icon="git-network-outline"
          title={t("breeding.pedigree.emptyTitle")}
          subtitle={t("breeding.pedigree.emptyMessage")}
          onPress={() => router.navigate(`/animals/${animalId}/edit`)}
        />
      </RowGroup>
    );
  }

  const isSideBySide = generationCount === 1;
  return (
    <VStack gap="md" style={isSideBySide && styles.sideBySide}>
      {parents.map((parent) => (
        <View key={parent.role.name} style={[styles.line, isSideBySide && styles.column]}>
          <PedigreeBranch ancestor={parent} columnCount={generationCount} />
        </View>
      ))}
    </VStack>
  );
}

/** An ancestor without recorded parents spans the remaining columns. */
function PedigreeBranch({ ancestor, columnCount }: { ancestor: PedigreeAncestor; columnCount: number }) {
  return (
    <HStack gap="xs" align="stretch" style={styles.branch}>
      <View style={styles.column}>
        <AncestorTile ancestor={ancestor} />
      </View>
      {countRecordedGenerations(ancestor.parents) > 0 && (
        <VStack gap="xs" style={{ flex: columnCount - 1 }}>
          {ancestor.parents.map((parent) => (
            <PedigreeBranch key={parent.role.name} ancestor={parent} columnCount={columnCount - 1} />
          ))}
        </VStack>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row" },
  line: { minHeight: 184 },
  branch: { flexGrow: 1 },
  column: { flex: 1 },
});
