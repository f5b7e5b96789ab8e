import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldBinding } from "@/components/forms/field-frame";
import { ListRow } from "@/components/ui/list-row";
import { Stepper } from "@/components/ui/stepper";

interface StepperFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output, number> {
  label: string;
  min: number;
  max: number;
}

/** A row for a RowGroup. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  ...stepperProps
}: StepperFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} errorText={fieldState.error?.message}>
      <ListRow title={stepperProps.label} trailing={<Stepper {...stepperProps} value={value} onChange={onChange} />} />
    </FieldFrame>
  );
}
