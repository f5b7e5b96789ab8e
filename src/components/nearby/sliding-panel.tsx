import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

interface SlidingPanelProps {
  expandedTop: number;
  collapsedTop: number;
  /** The draggable part. */
  header: ReactNode;
  children: ReactNode;
}

/** A bottom panel with two positions. Its handle is also a button, for users who cannot drag. */
export function SlidingPanel({ expandedTop, collapsedTop, header, children }: SlidingPanelProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const expandedFraction = useSharedValue(0);
  const slideDistance = collapsedTop - expandedTop;
  const positionStyle = useAnimatedStyle(() => ({ top: collapsedTop - expandedFraction.get() * slideDistance }));

  function movePanel(shouldExpand: boolean): void {
    setIsExpanded(shouldExpand);
    expandedFraction.set(withTiming(shouldExpand ? 1 : 0));
  }

  const dragGesture = usePanGesture({
    activeOffsetY: [-spacingScale.sm, spacingScale.sm],
    onUpdate: (event) => {
      expandedFraction.set(clamp(Number(isExpanded) - event.translationY / slideDistance, 0, 1));
    },
    onDeactivate: (event) => {
      scheduleOnRN(movePanel, event.translationY < 0);
    },
  });

  return (
    <Animated.View style={[styles.panel, positionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={t(isExpanded ? "nearby.showMap" : "nearby.showList")}
            onPress={() => movePanel(!isExpanded)}
            style={styles.handleTarget}
          >
            <View style={styles.handle} />
          </Touchable>
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radiusScale.sheet,
    borderTopRightRadius: radiusScale.sheet,
    backgroundColor: colors.background,
    boxShadow: "0 -4px 16px rgba(34, 41, 31, 0.14)",
  },
  // The target overlaps the header instead of adding its full height to the panel.
  handleTarget: {
    alignSelf: "center",
    zIndex: 1,
    height: MIN_TOUCH_SIZE,
    marginBottom: -spacingScale.xl,
    padding: spacingScale.sm,
  },
  handle: { width: 38, height: 5, borderRadius: radiusScale.full, backgroundColor: colors.outline },
}));
