import { useEffect, type ReactNode } from "react";
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { HStack, VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

const PULSE_DURATION_MS = 900;

/** Pulses the SkeletonBlocks inside it, and tells a screen reader that content is loading. */
export function Skeleton({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
  radius?: keyof typeof radiusScale;
}

export function SkeletonBlock({ radius = "thumbnail", ...size }: SkeletonBlockProps) {
  const colors = useColorTokens();
  return <View style={{ ...size, borderRadius: radiusScale[radius], backgroundColor: colors.muted }} />;
}

/** The shape of a list of rows that have a thumbnail and two lines. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <HStack key={index} gap="md">
          <SkeletonBlock width={56} height={56} />
          <VStack gap="sm" isFlexible>
            <SkeletonBlock width="55%" height={16} />
            <SkeletonBlock width="80%" height={12} />
          </VStack>
        </HStack>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacingScale.lg },
});
