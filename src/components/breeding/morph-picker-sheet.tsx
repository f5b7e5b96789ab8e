import { useState } from "react";
import { StyleSheet } from "react-native";

import { MorphChips, type MorphSelection } from "@/components/breeding/morph-chips";
import { MorphOptionRow } from "@/components/breeding/morph-option-row";
import { Button } from "@/components/ui/button";
import { ChipScroller } from "@/components/ui/chip-group";
import { EmptyMessage } from "@/components/ui/empty-message";
import { ListRow } from "@/components/ui/list-row";
import { RecyclingList } from "@/components/ui/recycling-list";
import { SearchField } from "@/components/ui/search-field";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { VStack } from "@/components/ui/stack";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { useSpecies } from "@/hooks/catalog/use-catalog";
import { t } from "@/i18n";
import {
  findSelectedForm,
  getCustomMorph,
  getDefaultForm,
  listMorphOptions,
  setSelectedForm,
} from "@/utils/breeding/morph-options";

interface MorphChoicesProps extends MorphSelection {
  /** A catalogue id or free text. */
  species: string;
}

export function MorphPickerSheet({ isOpen, onClose, ...choicesProps }: MorphChoicesProps & SheetState) {
  const footer = <Button label={t("common.done")} onPress={onClose} />;
  return (
    <Sheet isFullHeight title={t("breeding.fields.morphs")} isOpen={isOpen} onClose={onClose} footer={footer}>
      <MorphChoices {...choicesProps} />
    </Sheet>
  );
}

function MorphChoices({ species, morphs, onChange }: MorphChoicesProps) {
  const [query, setQuery] = useState("");
  const options = listMorphOptions(useSpecies(species), query);
  const customMorph = getCustomMorph(query, options, morphs);

  function addCustomMorph(morph: string): void {
    onChange([...morphs, morph]);
    setQuery("");
  }

  const customRow = customMorph !== null && (
    <ListRow
      icon="add"
      title={t("breeding.morphs.addCustom", { morph: customMorph })}
      subtitle={t("breeding.morphs.customHint")}
      trailing={null}
      onPress={() => addCustomMorph(customMorph)}
    />
  );
  const emptyMessage = customMorph === null && (
    <EmptyMessage
      icon="color-palette-outline"
      title={t("breeding.morphs.emptyTitle")}
      message={t("breeding.morphs.emptyMessage")}
    />
  );

  return (
    <>
      <VStack gap="sm" style={styles.header}>
        <SearchField placeholder={t("breeding.morphs.searchPlaceholder")} value={query} onChangeText={setQuery} />
        {morphs.length > 0 && (
          <ChipScroller>
            <MorphChips morphs={morphs} onChange={onChange} />
          </ChipScroller>
        )}
      </VStack>
      <RecyclingList
        items={options}
        getKey={(option) => option.name}
        renderItem={(option) => (
          <MorphOptionRow
            option={option}
            selectedForm={findSelectedForm(option, morphs)}
            defaultForm={getDefaultForm(option, query)}
            onChange={(form) => onChange(setSelectedForm(option, morphs, form))}
          />
        )}
        empty={emptyMessage}
        footer={customRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacingScale.xs },
});
