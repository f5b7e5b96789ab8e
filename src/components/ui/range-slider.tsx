import { useState } from "react";
import { View } from "react-native";
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from "react-native-gesture-handler";
import { clamp, useSharedValue } from "react-native-reanimated";

import { SliderThumb, type SliderThumbText } from "@/components/ui/slider-thumb";
import { MIN_TOUCH_SIZE, radiusScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";

const TRACK_INSET = MIN_TOUCH_SIZE / 2;
/** A drag must move this far sideways to start, so a vertical one scrolls the parent. */
const DRAG_THRESHOLD = 4;

interface RangeSliderProps {
  lowValue: number;
  highValue: number;
  maxValue: number;
  lowThumb: SliderThumbText;
  highThumb: SliderThumbText;
  onChange: (lowValue: number, highValue: number) => void;
}

/** Selects a range of whole numbers from 0 to `maxValue`. A touch anywhere on the track moves the nearer thumb. */
export function RangeSlider({ lowValue, highValue, maxValue, lowThumb, highThumb, onChange }: RangeSliderProps) {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const [trackWidth, setTrackWidth] = useState(0);
  const stepWidth = trackWidth / maxValue;
  // The end that stays during a drag. The dragged thumb may cross it, so stacked thumbs part in either direction.
  const fixedValue = useSharedValue(0);

  function setRange(nextLowValue: number, nextHighValue: number): void {
    if (nextLowValue === lowValue && nextHighValue === highValue) return;
    playHaptic("selection");
    onChange(nextLowValue, nextHighValue);
  }

  function selectNearerThumb({ x }: { x: number }): void {
    fixedValue.set((x - TRACK_INSET) / stepWidth < (lowValue + highValue) / 2 ? highValue : lowValue);
  }

  function moveThumb({ x }: { x: number }): void {
    const value = clamp(Math.round((x - TRACK_INSET) / stepWidth), 0, maxValue);
    setRange(Math.min(value, fixedValue.get()), Math.max(value, fixedValue.get()));
  }

  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: selectNearerThumb,
    onUpdate: moveThumb,
  });
  const tapGesture = useTapGesture({ runOnJS: true, maxDistance: DRAG_THRESHOLD, onActivate: moveThumb });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.slider}>
        <View style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
          <View style={[styles.range, { left: lowValue * stepWidth, width: (highValue - lowValue) * stepWidth }]} />
        </View>
        <SliderThumb
          {...lowThumb}
          value={lowValue}
          minValue={0}
          maxValue={highValue}
          offsetX={lowValue * stepWidth}
          onChange={(value) => setRange(value, highValue)}
        />
        <SliderThumb
          {...highThumb}
          value={highValue}
          minValue={lowValue}
          maxValue={maxValue}
          offsetX={highValue * stepWidth}
          onChange={(value) => setRange(lowValue, value)}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: { height: 6, marginHorizontal: TRACK_INSET, borderRadius: radiusScale.full, backgroundColor: colors.outline },
  range: { height: "100%", backgroundColor: colors.brand },
}));
