import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

const IMPORT_STEPS = ["columns", "review"] as const;

export type ImportStep = (typeof IMPORT_STEPS)[number];

interface ImportHeaderProps {
  fileName: string;
  rowCount: number | undefined;
  step: ImportStep;
  onPickFile: () => void;
}

export function ImportHeader({ fileName, rowCount, step: currentStep, onPickFile }: ImportHeaderProps) {
  const styles = useStyles();
  return (
    <VStack gap="md">
      <HStack gap="sm" align="flex-start">
        {IMPORT_STEPS.map((step, index) => (
          <VStack key={step} gap="sm" isFlexible>
            <View style={[styles.bar, index <= IMPORT_STEPS.indexOf(currentStep) && styles.reachedBar]} />
            <AppText variant="overline" color={step === currentStep ? "brand" : "mutedForeground"}>
              {t(`spreadsheets.import.steps.${step}`)}
            </AppText>
          </VStack>
        ))}
      </HStack>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={rowCount === undefined ? undefined : t("spreadsheets.import.rowCount", { count: rowCount })}
          trailing={
            <TextButton
              label={t("spreadsheets.import.changeFile")}
              accessibilityLabel={t("spreadsheets.import.changeFileLabel")}
              onPress={onPickFile}
            />
          }
        />
      </RowGroup>
    </VStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { height: 4, borderRadius: radiusScale.full, backgroundColor: colors.outline },
  reachedBar: { backgroundColor: colors.brand },
}));
