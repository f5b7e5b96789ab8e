import { FlatList, StyleSheet, View } from "react-native";

import { AnimalTile } from "@/components/breeding/animal-tile";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { GRID_GAP, SCREEN_MARGIN } from "@/constants/layout";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { t } from "@/i18n";
import { orderAnimals } from "@/utils/breeding/animal-search";
import { listOffspring } from "@/utils/breeding/lineage";
import { formatNumber } from "@/utils/number-text";

export function OffspringSection({ animalId }: { animalId: string }) {
  const offspring = orderAnimals(listOffspring(useBreedingRecords(), animalId), "youngest");
  if (offspring.length === 0) return null;

  const count = (
    <AppText variant="numeric" color="mutedForeground">
      {formatNumber(offspring.length)}
    </AppText>
  );
  return (
    <ContentSection isProminent title={t("breeding.detail.offspring")} accessory={count}>
      <FlatList
        horizontal
        data={offspring}
        initialNumToRender={4}
        renderItem={({ item }) => (
          <View style={styles.tile}>
            <AnimalTile animal={item} />
          </View>
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_MARGIN },
  listContent: { gap: GRID_GAP, paddingHorizontal: SCREEN_MARGIN },
  tile: { width: 152 },
});
