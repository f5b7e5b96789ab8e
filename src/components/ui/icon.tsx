import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "@/constants/colors";
import { useColorTokens } from "@/hooks/use-color-tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it has the label. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const colors = useColorTokens();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
