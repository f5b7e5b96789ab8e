import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldBinding } from "@/components/forms/field-frame";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import type { IconName } from "@/components/ui/icon";
import type { ColorName } from "@/constants/colors";

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output, string | null> {
  label: string;
  options: readonly { value: string; label: string; icon?: IconName; iconColor?: ColorName }[];
}

/** One choice among a few, as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps<Values, Output>) {
  const {
    field: { ref, value: selectedValue, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} label={label} errorText={fieldState.error?.message}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            {...chipProps}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
