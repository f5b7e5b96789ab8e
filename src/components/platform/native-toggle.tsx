import { Platform, Switch } from "react-native";

import { useColorTokens } from "@/hooks/use-color-tokens";
import type { ToggleProps } from "@/services/platform-components";

export function NativeToggle({ label, value, onChange }: ToggleProps) {
  const colors = useColorTokens();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.brand }}
      // On iOS a thumb color removes the thumb's shadow.
      thumbColor={Platform.OS === "android" ? colors.photoForeground : undefined}
    />
  );
}
