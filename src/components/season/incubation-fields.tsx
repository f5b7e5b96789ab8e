import { useController } from "react-hook-form";
import { StyleSheet, useWindowDimensions } from "react-native";

import { FieldFrame } from "@/components/forms/field-frame";
import { ExpectedHatchBanner } from "@/components/season/expected-hatch-banner";
import { NumericInput } from "@/components/season/numeric-input";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { HStack } from "@/components/ui/stack";
import { Stepper } from "@/components/ui/stepper";
import { TextButton } from "@/components/ui/text-button";
import { MAX_INCUBATION_DAYS, MIN_INCUBATION_DAYS } from "@/constants/clutch-limits";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import type { ClutchFormControl } from "@/hooks/season/use-clutch-form";
import { useIncubationForecast } from "@/hooks/season/use-incubation-forecast";
import { t } from "@/i18n";
import { usePreferencesStore } from "@/state/preferences-store";
import { clampIncubationDays } from "@/utils/season/incubation-suggestion";
import { temperatureSymbols } from "@/utils/units";

export function IncubationFields({ control }: { control: ClutchFormControl }) {
  const { expectedHatch, suggestion } = useIncubationForecast(control);
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value: daysText, onChange },
    fieldState,
  } = useController({ control, name: "incubationDays" });

  const stepper = (
    <Stepper
      label={t("season.clutch.incubationDays")}
      value={clampIncubationDays(Number(daysText) || 0)}
      min={MIN_INCUBATION_DAYS}
      max={MAX_INCUBATION_DAYS}
      onChange={(days) => onChange(String(days))}
    >
      <NumericInput
        ref={ref}
        aria-label={t("season.clutch.incubationDays")}
        inputMode="numeric"
        maxLength={3}
        value={daysText}
        onChangeText={onChange}
        style={[styles.daysInput, { width: MIN_TOUCH_SIZE * fontScale }]}
      />
    </Stepper>
  );

  return (
    <>
      <ContentSection title={t("season.clutch.incubation")}>
        <RowGroup>
          <TemperatureField control={control} />
          <FieldFrame errorText={fieldState.error?.message}>
            <ListRow title={t("season.clutch.days")} trailing={stepper} />
          </FieldFrame>
        </RowGroup>
      </ContentSection>
      {suggestion && (
        <HStack gap="sm" style={styles.suggestion}>
          <AppText variant="caption" color="mutedForeground" style={styles.suggestionText}>
            {t(`season.clutch.suggestion.${suggestion.source}`, suggestion)}
          </AppText>
          {String(suggestion.days) !== daysText && (
            <TextButton
              label={t("season.clutch.suggestion.apply", { days: suggestion.days })}
              onPress={() => onChange(String(suggestion.days))}
            />
          )}
        </HStack>
      )}
      <ExpectedHatchBanner expectedHatch={expectedHatch} />
    </>
  );
}

function TemperatureField({ control }: { control: ClutchFormControl }) {
  const temperatureUnit = usePreferencesStore((state) => state.temperatureUnit);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "temperature" });

  const input = (
    <HStack gap="sm">
      <NumericInput
        ref={ref}
        aria-label={t("season.clutch.temperature")}
        inputMode="decimal"
        maxLength={6}
        placeholder={t("season.clutch.optional")}
        value={value}
        onChangeText={onChange}
        style={styles.temperatureInput}
      />
      <AppText variant="numeric">{temperatureSymbols[temperatureUnit]}</AppText>
    </HStack>
  );

  return (
    <FieldFrame errorText={fieldState.error?.message}>
      <ListRow title={t("season.clutch.temperature")} trailing={input} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  daysInput: { textAlign: "center" },
  temperatureInput: { width: 104, textAlign: "right" },
  // The button's 44-point target overlaps the gaps around the line.
  suggestion: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacingScale.md, paddingHorizontal: spacingScale.xs },
  suggestionText: { flexShrink: 1 },
});
