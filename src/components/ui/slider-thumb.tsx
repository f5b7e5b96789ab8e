import { View } from "react-native";
import { clamp } from "react-native-reanimated";

import { MIN_TOUCH_SIZE, radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";

const KNOB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** Maps a screen reader's action or a keyboard's key to the change of the value. */
const STEPS_BY_COMMAND: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  End: Infinity,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
};

export interface SliderThumbText {
  label: string;
  /** What a screen reader says in place of the number. */
  valueText: string;
}

interface SliderThumbProps extends SliderThumbText {
  value: number;
  minValue: number;
  maxValue: number;
  offsetX: number;
  onChange: (value: number) => void;
}

/** One thumb of a RangeSlider. It handles screen readers and keyboards; the slider handles touches. */
export function SliderThumb({ label, valueText, value, minValue, maxValue, offsetX, onChange }: SliderThumbProps) {
  const styles = useStyles();

  function runCommand(command: string): void {
    const step = STEPS_BY_COMMAND[command];
    if (step) onChange(clamp(value + step, minValue, maxValue));
  }

  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={minValue}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={(event) => runCommand(event.nativeEvent.actionName)}
      onKeyDown={(event) => runCommand(event.nativeEvent.key)}
      style={[styles.touchTarget, { left: offsetX }]}
    >
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radiusScale.full,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radiusScale.full,
    backgroundColor: colors.photoForeground,
    boxShadow: "0 1px 5px rgba(34, 41, 31, 0.4)",
  },
}));
