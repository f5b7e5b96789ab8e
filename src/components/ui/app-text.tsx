import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import { getMaxFontScale, textVariants, type TextVariant } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({ variant = "paragraph", color = "foreground", align, style, ...props }: AppTextProps) {
  const colors = useColorTokens();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
