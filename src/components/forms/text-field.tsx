import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { FieldFrame, type FieldBinding } from "@/components/forms/field-frame";
import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output, string>, Omit<AppTextInputProps, "value" | "onChangeText" | "ref"> {
  label: string;
  hint?: string;
  /** A unit or a button inside the frame, after the text. */
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  trailing,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} errorText={error?.message}>
      <View style={[styles.frame, isFocused && styles.focusedFrame, error && styles.invalidFrame]}>
        <AppTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacingScale.xs,
    borderRadius: radiusScale.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.brand },
  invalidFrame: { borderColor: colors.destructive },
  input: { flex: 1, minWidth: 0, minHeight: 50, paddingLeft: spacingScale.lg, paddingRight: spacingScale.md },
  multilineInput: { minHeight: 128, paddingVertical: 14, lineHeight: 22, textAlignVertical: "top" },
}));
