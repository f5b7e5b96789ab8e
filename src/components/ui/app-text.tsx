import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import { textVariants, type TextVariant } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** Text grows with the system font size up to this size, so that a long word in a title still fits a line. */
const MAX_SCALED_FONT_SIZE = 44;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({ variant = "paragraph", color = "foreground", align, style, ...props }: AppTextProps) {
  const colors = useColorTokens();
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
