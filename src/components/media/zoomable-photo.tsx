import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { isLocalPhoto, type PhotoDraft } from "@/api/upload-photo";
import { useServices } from "@/hooks/use-services";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 110;
const DRAG_THRESHOLD = 12;

interface ZoomablePhotoProps {
  photo: PhotoDraft;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onClose: () => void;
}

/** Pinch or double-tap to zoom, drag to pan while zoomed, and swipe vertically to close otherwise. */
export function ZoomablePhoto({ photo, label, isZoomed, onZoomChange, onClose }: ZoomablePhotoProps) {
  const { files } = useServices();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, edgeLength: number, targetScale: number): number {
    "worklet";
    const maxOffset = (edgeLength * (targetScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  function animateToScale(targetScale: number): void {
    "worklet";
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(offsetX.get(), width, targetScale)));
    offsetY.set(withTiming(clampOffset(offsetY.get(), height, targetScale)));
    scheduleOnRN(onZoomChange, targetScale > 1);
  }

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      animateToScale(scale.get());
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DRAG_THRESHOLD,
    onActivate: () => {
      animateToScale(isZoomed ? 1 : DOUBLE_TAP_SCALE);
    },
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    onUpdate: (event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    },
  });
  const dismissGesture = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: (event) => {
      offsetY.set(event.translationY);
    },
    onDeactivate: (event) => {
      if (Math.abs(event.translationY) > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, doubleTapGesture, panGesture, dismissGesture);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            accessible
            alt={label}
            source={isLocalPhoto(photo) ? files.getFileUri(photo.localPath) : photo.url}
            contentFit="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
  fill: { flex: 1, pointerEvents: "none" },
});
