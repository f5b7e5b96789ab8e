import { useController, type FieldValues } from "react-hook-form";

import { MorphChips } from "@/components/breeding/morph-chips";
import { MorphPickerSheet } from "@/components/breeding/morph-picker-sheet";
import { FieldFrame, type FieldBinding } from "@/components/forms/field-frame";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";

interface MorphFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output, string[]> {
  species: string;
}

export function MorphField<Values extends FieldValues, Output>({
  control,
  name,
  species,
}: MorphFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerSheet = useDisclosure();

  return (
    <FieldFrame ref={ref} label={t("breeding.fields.morphs")} errorText={fieldState.error?.message}>
      <ChipGroup>
        <MorphChips morphs={value} onChange={onChange} />
        <Chip icon="add" label={t("breeding.morphs.add")} onPress={pickerSheet.onOpen} />
      </ChipGroup>
      <MorphPickerSheet {...pickerSheet} species={species} morphs={value} onChange={onChange} />
    </FieldFrame>
  );
}
