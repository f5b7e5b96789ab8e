import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { spacingScale } from "@/constants/layout";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacingScale;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function VStack({ gap, align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = { gap: gap && spacingScale[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function HStack({ align = "center", style, ...props }: StackProps) {
  return <VStack align={align} style={[styles.horizontal, style]} {...props} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  horizontal: { flexDirection: "row" },
});
