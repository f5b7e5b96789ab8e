import { useController, type FieldValues } from "react-hook-form";

import type { FieldBinding } from "@/components/forms/field-frame";
import { ToggleRow, type ToggleRowProps } from "@/components/ui/toggle-row";

type ToggleFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output, boolean> &
  Omit<ToggleRowProps, "value" | "onChange">;

/** A row for a RowGroup. */
export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: ToggleFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <ToggleRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
