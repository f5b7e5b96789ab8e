import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AnimalRow } from "@/components/breeding/animal-row";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { Button, type ButtonAction } from "@/components/ui/button";
import { EmptyMessage } from "@/components/ui/empty-message";
import { RecyclingList } from "@/components/ui/recycling-list";
import { SearchField } from "@/components/ui/search-field";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useAfterDismiss } from "@/hooks/use-after-dismiss";
import { t } from "@/i18n";
import { filterAnimalsByQuery, orderAnimals } from "@/utils/breeding/animal-search";
import type { LocalAnimal } from "@/utils/breeding/record-types";

interface AnimalChoicesProps {
  /** By default every animal is offered, also the sold and the deceased. */
  isEligible?: (animal: LocalAnimal) => boolean;
  selectedIds: readonly (string | null | undefined)[];
  onSelect: (animal: LocalAnimal) => void;
  /** Keeps the sheet open until Done. `onSelect` then toggles. */
  isMultiple?: boolean;
  /** Says why no animal is eligible. */
  emptyMessage?: string;
  /** Offered when no animal is eligible. It closes the sheet. */
  emptyAction?: ButtonAction;
  /** Further choices above the animals that match `query`. */
  renderHeader?: (query: string, matches: LocalAnimal[]) => ReactNode;
}

type AnimalPickerSheetProps = AnimalChoicesProps & SheetState & { title: string };

export function AnimalPickerSheet(props: AnimalPickerSheetProps) {
  const { title, isOpen, onClose, onSelect, ...choicesProps } = props;
  const { isMultiple, emptyAction } = choicesProps;
  const { closeAndRun, onDismiss } = useAfterDismiss(onClose);

  function selectAnimal(animal: LocalAnimal): void {
    onSelect(animal);
    if (!isMultiple) onClose();
  }

  const footer = isMultiple && <Button label={t("common.done")} onPress={onClose} />;
  return (
    <Sheet isFullHeight title={title} isOpen={isOpen} onClose={onClose} onDismiss={onDismiss} footer={footer}>
      <AnimalChoices
        {...choicesProps}
        onSelect={selectAnimal}
        emptyAction={emptyAction && { ...emptyAction, onPress: () => closeAndRun(emptyAction.onPress) }}
      />
    </Sheet>
  );
}

function AnimalChoices(props: AnimalChoicesProps) {
  const { isEligible, selectedIds, onSelect, isMultiple, emptyMessage, emptyAction, renderHeader } = props;
  const { animals } = useBreedingRecords();
  const [query, setQuery] = useState("");
  const eligibleAnimals = orderAnimals(animals.values(), "name").filter((animal) => isEligible?.(animal) ?? true);
  const matches = filterAnimalsByQuery(eligibleAnimals, query);
  const emptyContent =
    eligibleAnimals.length > 0
      ? { title: t("breeding.picker.noMatchTitle"), message: t("breeding.picker.noMatchMessage") }
      : {
          title: t("breeding.picker.emptyTitle"),
          message: emptyMessage ?? t("breeding.picker.emptyMessage"),
          action: emptyAction,
        };

  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder={t("breeding.searchPlaceholder")} value={query} onChangeText={setQuery} />
      </View>
      <RecyclingList
        items={matches}
        getKey={(animal) => animal.id}
        header={renderHeader?.(query.trim(), matches)}
        renderItem={(animal) => (
          <AnimalRow
            animal={animal}
            role={isMultiple ? "checkbox" : "radio"}
            aria-checked={selectedIds.includes(animal.id)}
            trailing={<SelectionMark isSelected={selectedIds.includes(animal.id)} />}
            onPress={() => onSelect(animal)}
          />
        )}
        empty={
          <RecordsPlaceholder>
            <EmptyMessage icon="search-outline" {...emptyContent} />
          </RecordsPlaceholder>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.sm },
});
