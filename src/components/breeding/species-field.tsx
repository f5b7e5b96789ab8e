import { useState } from "react";
import { useController } from "react-hook-form";

import { FieldFrame } from "@/components/forms/field-frame";
import { TextField } from "@/components/forms/text-field";
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { AnimalForm } from "@/hooks/breeding/use-animal-form";
import { useSpecies, useSpeciesList } from "@/hooks/catalog/use-catalog";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

/** A catalogue species, or another one with a text field. */
export function SpeciesField({ control }: Pick<AnimalForm, "control">) {
  const {
    field: { value, onChange },
  } = useController({ control, name: "species" });
  const speciesList = useSpeciesList();
  const species = useSpecies(value);
  const speciesSheet = useDisclosure();
  const [hasChosenOther, setHasChosenOther] = useState(false);
  // Until the catalogue has loaded, an id cannot be told from free text.
  const isOther = hasChosenOther || (speciesList.length > 0 && !species);
  const otherLabel = t("breeding.editor.otherSpecies");

  function selectSpecies(speciesId: string | null): void {
    setHasChosenOther(speciesId === null);
    onChange(speciesId ?? "");
  }

  const actions: SheetAction[] = [
    ...speciesList.map(({ id, name }) => ({ label: name, isSelected: id === value, onPress: () => selectSpecies(id) })),
    { label: otherLabel, isSelected: isOther, onPress: () => !isOther && selectSpecies(null) },
  ];
  return (
    <>
      <FieldFrame label={t("breeding.fields.species")}>
        <RowGroup>
          <ListRow
            title={species?.name ?? otherLabel}
            subtitle={species?.scientificName}
            onPress={speciesSheet.onOpen}
          />
        </RowGroup>
        <ActionSheet {...speciesSheet} title={t("breeding.fields.species")} actions={actions} />
      </FieldFrame>
      {isOther && (
        <TextField
          control={control}
          name="species"
          label={t("breeding.fields.speciesName")}
          placeholder={t("breeding.editor.speciesPlaceholder")}
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </>
  );
}
