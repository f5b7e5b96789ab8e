import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import { FieldFrame } from "@/components/forms/field-frame";
import { AppText } from "@/components/ui/app-text";
import { AppTextInput } from "@/components/ui/app-text-input";
import { HStack } from "@/components/ui/stack";
import { radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { CODE_LENGTH } from "@/utils/accounts/credential-schemas";

interface CodeFieldProps {
  control: Control<{ code: string }>;
  hint?: string;
  onComplete: () => void;
}

/** One box for each digit, under a single input that takes typing, pasting and autofill. */
export function CodeField({ control, hint, onComplete }: CodeFieldProps) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "code" });

  function handleChangeText(text: string): void {
    // Input after a complete code, which the server has rejected, starts a new one.
    const newText = value.length === CODE_LENGTH && text.startsWith(value) ? text.slice(CODE_LENGTH) : text;
    const digits = newText.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === value) return;
    onChange(digits);
    if (digits.length === CODE_LENGTH) onComplete();
  }

  return (
    <FieldFrame label={t("accounts.code.label")} hint={hint} errorText={error?.message}>
      <View>
        <HStack aria-hidden gap="sm" align="stretch">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[styles.box, error && styles.invalidBox, index === value.length && styles.nextBox]}
            >
              <AppText variant="numericLarge">{value[index]}</AppText>
            </View>
          ))}
        </HStack>
        <AppTextInput
          ref={ref}
          autoFocus
          caretHidden
          aria-label={t("accounts.code.label")}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 58,
    borderRadius: radiusScale.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  nextBox: { borderWidth: 2, borderColor: colors.brand },
  invalidBox: { borderColor: colors.destructive },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { position: "absolute", inset: 0, color: "transparent", opacity: 0.02 },
}));
