import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { HStack } from "@/components/ui/stack";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { t } from "@/i18n";

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** An input that replaces the text of `value`. */
  children?: ReactNode;
}

export function Stepper({ label, value, min, max, onChange, children }: StepperProps) {
  return (
    <HStack gap="xs">
      <IconButton
        icon="remove"
        variant="tinted"
        label={t("common.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children ?? (
        <AppText variant="numeric" align="center" aria-live="polite" style={styles.value}>
          {value}
        </AppText>
      )}
      <IconButton
        icon="add"
        variant="tinted"
        label={t("common.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: MIN_TOUCH_SIZE },
});
