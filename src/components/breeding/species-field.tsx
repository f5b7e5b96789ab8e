import { useState } from "react";
import { useController } from "react-hook-form";

import { FieldFrame } from "@/components/forms/field-frame";
import { TextField } from "@/components/forms/text-field";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import type { AnimalForm } from "@/hooks/breeding/use-animal-form";
import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { t } from "@/i18n";

/** A catalogue species, or Other with a text field. */
export function SpeciesField({ control }: Pick<AnimalForm, "control">) {
  const speciesList = useSpeciesList();
  const {
    field: { value, onChange },
  } = useController({ control, name: "species" });
  const [hasChosenOther, setHasChosenOther] = useState(false);
  // Until the catalogue has loaded, an id cannot be told from free text.
  const isOther = hasChosenOther || (speciesList.length > 0 && speciesList.every(({ id }) => id !== value));

  function selectSpecies(speciesId: string | null): void {
    setHasChosenOther(speciesId === null);
    onChange(speciesId ?? "");
  }

  return (
    <>
      <FieldFrame label={t("breeding.fields.species")}>
        <ChipGroup role="radiogroup" aria-label={t("breeding.fields.species")}>
          {speciesList.map(({ id, shortName }) => (
            <Chip key={id} role="radio" label={shortName} isSelected={id === value} onPress={() => selectSpecies(id)} />
          ))}
          <Chip
            role="radio"
            label={t("breeding.editor.otherSpecies")}
            isSelected={isOther}
            onPress={() => !isOther && selectSpecies(null)}
          />
        </ChipGroup>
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
