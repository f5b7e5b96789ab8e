import { useController, useWatch } from "react-hook-form";

import { CalendarField } from "@/components/forms/calendar-field";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Stepper } from "@/components/ui/stepper";
import { MIN_RECORD_YEAR } from "@/constants/animal-limits";
import type { AnimalForm } from "@/hooks/breeding/use-animal-form";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { resolveSeason } from "@/utils/breeding/animal-schema";
import { getCalendarYear } from "@/utils/calendar-date";

export function HatchFields({ control }: Pick<AnimalForm, "control">) {
  const currentDate = useCurrentDate();
  const hatchDate = useWatch({ control, name: "hatchDate" });
  const {
    field: { value: season, onChange },
  } = useController({ control, name: "season" });

  const seasonStepper = (
    <Stepper
      label={t("breeding.fields.season")}
      value={resolveSeason({ season, hatchDate }, currentDate)}
      min={MIN_RECORD_YEAR}
      max={getCalendarYear(currentDate) + 1}
      onChange={onChange}
    />
  );
  return (
    <ContentSection title={t("breeding.detail.hatched")}>
      <RowGroup>
        <CalendarField
          isOptional
          control={control}
          name="hatchDate"
          label={t("breeding.fields.hatchDate")}
          minDate={`${MIN_RECORD_YEAR}-01-01`}
          maxDate={currentDate}
        />
        <ListRow title={t("breeding.fields.season")} trailing={seasonStepper} />
      </RowGroup>
    </ContentSection>
  );
}
