import { router } from "expo-router";
import type { ReactElement } from "react";

import { AnimalListHeader } from "@/components/breeding/animal-list-header";
import { AnimalRow } from "@/components/breeding/animal-row";
import { AnimalTile } from "@/components/breeding/animal-tile";
import { PendingEditsNotice } from "@/components/breeding/pending-edits-notice";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { ListingGridSkeleton } from "@/components/listings/listing-grid-skeleton";
import { EmptyMessage } from "@/components/ui/empty-message";
import { IconButton } from "@/components/ui/icon-button";
import { RecyclingList } from "@/components/ui/recycling-list";
import { StackScreen } from "@/components/ui/screen";
import { useAnimalList, type AnimalList } from "@/hooks/breeding/use-animal-list";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";

function openNewAnimal(): void {
  router.navigate("/animals/new");
}

function renderTile(animal: LocalAnimal): ReactElement {
  return <AnimalTile animal={animal} />;
}

function renderRow(animal: LocalAnimal): ReactElement {
  return <AnimalRow animal={animal} onPress={() => router.navigate(`/animals/${animal.id}`)} />;
}

export function AnimalListScreen() {
  const list = useAnimalList();
  const { refreshRecords } = useRecordsQuery();
  const addButton = <IconButton icon="add" variant="primary" label={t("breeding.list.add")} onPress={openNewAnimal} />;

  return (
    <StackScreen title={t("breeding.list.title")} actions={addButton}>
      <RecyclingList
        // FlashList would keep the item heights of the other layout.
        key={list.layout}
        layout={list.layout}
        items={list.matchesByStatus[list.status]}
        getKey={(animal) => animal.id}
        renderItem={list.layout === "grid" ? renderTile : renderRow}
        header={list.isCollectionEmpty ? <PendingEditsNotice /> : <AnimalListHeader list={list} />}
        empty={
          <RecordsPlaceholder skeleton={<ListingGridSkeleton />}>
            <EmptyListMessage list={list} />
          </RecordsPlaceholder>
        }
        onRefresh={refreshRecords}
      />
    </StackScreen>
  );
}

function EmptyListMessage({ list }: { list: AnimalList }) {
  if (list.isCollectionEmpty) {
    return (
      <EmptyMessage
        icon="paw-outline"
        title={t("breeding.list.emptyTitle")}
        message={t("breeding.list.emptyMessage")}
        action={{ label: t("breeding.list.addFirst"), icon: "add", onPress: openNewAnimal }}
        secondaryAction={{ label: t("breeding.list.import"), onPress: () => router.navigate("/import") }}
      />
    );
  }
  if (list.hasFilters) {
    return (
      <EmptyMessage
        icon="search-outline"
        title={t(`breeding.list.noMatchTitle.${list.status}`)}
        message={t("breeding.list.noMatchMessage")}
        action={{ label: t("common.clear"), onPress: list.clearFilters }}
      />
    );
  }
  return (
    <EmptyMessage
      icon="paw-outline"
      title={t(`breeding.list.noStatusTitle.${list.status}`)}
      message={t("breeding.list.noStatusMessage")}
    />
  );
}
