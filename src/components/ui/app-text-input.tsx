import type { ComponentProps } from "react";
import { Platform, TextInput } from "react-native";

import { getMaxFontScale, textVariants } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";

export type AppTextInputProps = ComponentProps<typeof TextInput>;

/** A TextInput in the app's font and colors, without a frame. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const colors = useColorTokens();
  return (
    <TextInput
      placeholderTextColor={colors.mutedForeground}
      cursorColor={colors.brand}
      // iOS colors its cursor with this. Android would paint the selection opaque.
      selectionColor={Platform.OS === "ios" ? colors.brand : undefined}
      maxFontSizeMultiplier={getMaxFontScale("input")}
      style={[textVariants.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}
