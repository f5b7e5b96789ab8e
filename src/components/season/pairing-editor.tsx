import { CalendarField } from "@/components/forms/calendar-field";
import { FormScreen } from "@/components/forms/form-screen";
import { StepperField } from "@/components/forms/stepper-field";
import { TextField } from "@/components/forms/text-field";
import { OffspringOddsSection } from "@/components/genetics/offspring-odds-section";
import { PairingWarnings } from "@/components/genetics/pairing-warnings";
import { InbreedingLink } from "@/components/season/inbreeding-link";
import { PartnerField } from "@/components/season/partner-field";
import { RowGroup } from "@/components/ui/row-group";
import { HStack } from "@/components/ui/stack";
import { MIN_RECORD_YEAR } from "@/constants/animal-limits";
import { usePairingForm, type PairingFormTarget } from "@/hooks/season/use-pairing-form";
import { useCurrentDate } from "@/hooks/use-current-date";
import { t } from "@/i18n";
import { getCalendarYear } from "@/utils/calendar-date";

export function PairingEditor(target: PairingFormTarget) {
  const editor = usePairingForm(target);
  const { control } = editor.form;
  const { male, female } = editor;
  // Breeders plan next season's pairs over the winter.
  const nextYear = getCalendarYear(useCurrentDate()) + 1;

  return (
    <FormScreen
      title={t(target.pairing ? "season.pairing.edit" : "season.pairing.new")}
      submitLabel={t("season.pairing.save")}
      offlineText={t("breeding.offlineForm")}
      editor={editor}
    >
      <HStack gap="md" align="flex-start">
        <PartnerField control={control} sex="male" animal={male} />
        <PartnerField control={control} sex="female" animal={female} />
      </HStack>
      {male && female && <PairingWarnings sire={male} dam={female} />}
      <RowGroup>
        <StepperField
          control={control}
          name="season"
          label={t("season.pairing.season")}
          min={MIN_RECORD_YEAR}
          max={nextYear}
        />
        <CalendarField
          control={control}
          name="pairedOn"
          label={t("season.pairing.pairedOn")}
          minDate={`${MIN_RECORD_YEAR}-01-01`}
          maxDate={`${nextYear}-12-31`}
        />
      </RowGroup>
      {male && female && (
        <>
          <OffspringOddsSection sire={male} dam={female} />
          <InbreedingLink maleId={male.id} femaleId={female.id} />
        </>
      )}
      <TextField
        control={control}
        name="notes"
        label={t("season.pairing.notes")}
        placeholder={t("season.pairing.notesPlaceholder")}
        multiline
      />
    </FormScreen>
  );
}
