import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldBinding } from "@/components/forms/field-frame";
import { IconButton } from "@/components/ui/icon-button";
import { ListRow } from "@/components/ui/list-row";
import { HStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { useCurrentDate } from "@/hooks/use-current-date";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import type { IsoDate } from "@/utils/calendar-date";

interface CalendarFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output, IsoDate | null> {
  label: string;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  /** The date can be removed, which makes the value null. */
  isOptional?: boolean;
}

/** A date row for a RowGroup. */
export function CalendarField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional,
  ...pickerProps
}: CalendarFieldProps<Values, Output>) {
  const { DatePicker } = useServices();
  const currentDate = useCurrentDate();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const { label } = pickerProps;

  const picker = value ? (
    <HStack>
      <DatePicker {...pickerProps} value={value} onChange={onChange} />
      {isOptional && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t("common.removeNamedDate", { label })}
          onPress={() => onChange(null)}
        />
      )}
    </HStack>
  ) : (
    <TextButton
      label={t("common.addDate")}
      accessibilityLabel={t("common.addNamedDate", { label })}
      onPress={() => onChange(currentDate)}
    />
  );

  return (
    <FieldFrame ref={ref} errorText={fieldState.error?.message}>
      <ListRow title={label} trailing={picker} />
    </FieldFrame>
  );
}
