import { useWindowDimensions } from "react-native";

import { MAX_MESSAGE_LENGTH } from "@/constants/input-limits";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

import { AppTextInput, type AppTextInputProps } from "./app-text-input";

const LINE_HEIGHT = 20;

interface ComposerInputProps extends Pick<AppTextInputProps, "ref" | "value" | "onChangeText"> {
  label: string;
}

/** The input of a message or a comment, which grows with its text. */
export function ComposerInput({ label, ...inputProps }: ComposerInputProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // iOS keeps the grown height of a multiline input whose value is cleared.
  const emptyStyle = { height: LINE_HEIGHT * fontScale + 2 * spacingScale.md };
  return (
    <AppTextInput
      multiline
      aria-label={label}
      placeholder={label}
      maxLength={MAX_MESSAGE_LENGTH}
      style={[styles.input, inputProps.value === "" && emptyStyle]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 132,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.muted,
  },
}));
