import { router } from "expo-router";
import { useState } from "react";

import { AnimalRow } from "@/components/breeding/animal-row";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { SectionHeading } from "@/components/ui/content-section";
import { EmptyMessage } from "@/components/ui/empty-message";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { VStack } from "@/components/ui/stack";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { t } from "@/i18n";
import { filterAnimalsByQuery, orderAnimals } from "@/utils/breeding/animal-search";

export function ListableAnimalsScreen() {
  const [searchText, setSearchText] = useState("");
  const { animals } = useBreedingRecords();
  const listableAnimals = orderAnimals(animals.values(), "name").filter(
    ({ status, activeListing }) => status === "active" && !activeListing,
  );

  const header = listableAnimals.length > 0 && (
    <VStack gap="lg">
      <SearchField placeholder={t("breeding.searchPlaceholder")} value={searchText} onChangeText={setSearchText} />
      <SectionHeading title={t("listings.form.choose")} />
    </VStack>
  );
  return (
    <StackScreen isEditor title={t("listings.form.newTitle")}>
      <RecyclingList
        items={filterAnimalsByQuery(listableAnimals, searchText)}
        getKey={({ id }) => id}
        header={header}
        renderItem={(animal) => <AnimalRow animal={animal} onPress={() => router.setParams({ animalId: animal.id })} />}
        empty={
          <RecordsPlaceholder>
            <EmptyMessage
              icon="pricetag-outline"
              title={t(searchText ? "breeding.picker.noMatchTitle" : "listings.form.noAnimalsTitle")}
              message={t("listings.form.noAnimalsMessage")}
              action={{ label: t("listings.form.addAnimal"), onPress: () => router.navigate("/animals/new") }}
            />
          </RecordsPlaceholder>
        }
      />
    </StackScreen>
  );
}
