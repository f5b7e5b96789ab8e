import { StyleSheet } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { fontFamilies, textVariants } from "@/constants/text-variants";

/** A short number that is typed in place, inside a row. */
export function NumericInput({ style, ...props }: AppTextInputProps) {
  return <AppTextInput selectTextOnFocus enterKeyHint="done" style={[styles.input, style]} {...props} />;
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fontFamilies.monospace,
    fontSize: textVariants.numeric.fontSize,
  },
});
