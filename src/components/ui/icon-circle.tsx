import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { toneColors, type Tone } from "@/constants/colors";
import { radiusScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconCircle({ icon, size = 40, tone = "brand" }: IconCircleProps) {
  const colors = useColorTokens();
  const { text, tint } = toneColors[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radiusScale.full },
});
