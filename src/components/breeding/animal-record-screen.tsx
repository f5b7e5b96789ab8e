import { router } from "expo-router";

import { AnimalMenuSheet } from "@/components/breeding/animal-menu-sheet";
import { AnimalOverview } from "@/components/breeding/animal-overview";
import { AnimalPairingsSection } from "@/components/breeding/animal-pairings-section";
import { MissingAnimalScreen } from "@/components/breeding/missing-animal-screen";
import { OffspringSection } from "@/components/breeding/offspring-section";
import { PedigreeSection } from "@/components/breeding/pedigree-section";
import { PhotoCarousel } from "@/components/media/photo-carousel";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { HeroScreen } from "@/components/ui/hero-screen";
import { IconButton } from "@/components/ui/icon-button";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useRecordActions } from "@/hooks/breeding/use-record-actions";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { useDeletableRecord } from "@/hooks/season/use-deletable-record";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { describeAnimalDeletion } from "@/utils/breeding/record-text";
import type { LocalAnimal } from "@/utils/breeding/record-types";

export function AnimalRecordScreen({ animalId }: { animalId: string }) {
  const records = useBreedingRecords();
  const { deleteAnimal } = useRecordActions();
  const { record: animal, confirmDeletion } = useDeletableRecord({
    record: records.animals.get(animalId),
    describeDeletion: (record) => describeAnimalDeletion(records, record),
    deleteRecord: deleteAnimal,
  });

  if (!animal) return <MissingAnimalScreen />;
  return <AnimalProfile animal={animal} onDelete={confirmDeletion} />;
}

function AnimalProfile({ animal, onDelete }: { animal: LocalAnimal; onDelete: () => void }) {
  const { refreshRecords } = useRecordsQuery();
  const menuSheet = useDisclosure();
  const { id, activeListing } = animal;

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t("common.edit")}
        onPress={() => router.navigate(`/animals/${id}/edit`)}
      />
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={menuSheet.onOpen} />
    </>
  );
  const listingAction = activeListing
    ? { label: t("breeding.detail.viewListing"), onPress: () => router.navigate(`/l/${activeListing.id}`) }
    : { label: t("breeding.detail.listForSale"), onPress: () => router.navigate(`/listings/new?animalId=${id}`) };
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={t("breeding.detail.label")}
        onPress={() => router.navigate(`/labels?animalIds=${id}`)}
      />
      {animal.status === "active" && <Button {...listingAction} />}
    </ButtonRow>
  );

  return (
    <HeroScreen
      isOverlapping
      title={animal.name}
      hero={<PhotoCarousel photos={animal.photos} />}
      actions={actions}
      footer={footer}
      onRefresh={refreshRecords}
    >
      <AnimalOverview animal={animal} />
      <PedigreeSection animal={animal} />
      <AnimalPairingsSection animal={animal} />
      <OffspringSection animalId={id} />
      <AnimalMenuSheet {...menuSheet} animal={animal} onDelete={onDelete} />
    </HeroScreen>
  );
}
