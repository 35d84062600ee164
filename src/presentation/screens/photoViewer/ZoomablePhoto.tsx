import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  calculateFocusedOffset,
  clampOffset,
  DOUBLE_TAP_ZOOM_SCALE,
  MAX_ZOOM_SCALE,
} from '../../../domain/zoom';
import { Photo } from '../../components/Photo';
import { createStylesHook, spacing } from '../../theme';

export interface ZoomControls {
  toggleZoom(): void;
}

interface Props {
  uri: string;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  ref?: Ref<ZoomControls>;
}

/** A whole photo that zooms by pinch or double tap, and pans while `isZoomed`. */
export function ZoomablePhoto({ uri, label, width, height, isZoomed, onZoomChange, ref }: Props) {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;

  function calculateOffsets(nextScale: number, focusX: number, focusY: number) {
    'worklet';
    const scaleRatio = nextScale / scale.get();
    const x = calculateFocusedOffset(offsetX.get(), focusX - width / 2, scaleRatio);
    const y = calculateFocusedOffset(offsetY.get(), focusY - height / 2, scaleRatio);
    return {
      x: clampOffset(x, photoWidth * nextScale, width),
      y: clampOffset(y, photoHeight * nextScale, height),
    };
  }

  function toggleZoomAt(focusX: number, focusY: number) {
    'worklet';
    const nextScale = isZoomed ? 1 : DOUBLE_TAP_ZOOM_SCALE;
    const offsets = calculateOffsets(nextScale, focusX, focusY);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(offsets.x));
    offsetY.set(withTiming(offsets.y));
    scheduleOnRN(onZoomChange, !isZoomed);
  }

  useImperativeHandle(ref, () => ({ toggleZoom: () => toggleZoomAt(width / 2, height / 2) }));

  const pinch = Gesture.Pinch()
    .onChange(event => {
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM_SCALE);
      const offsets = calculateOffsets(nextScale, event.focalX, event.focalY);
      scale.set(nextScale);
      offsetX.set(offsets.x);
      offsetY.set(offsets.y);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(event => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, photoWidth * scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, photoHeight * scale.get(), height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onStart(event => toggleZoomAt(event.x, event.y));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <Photo
            uri={uri}
            label={label}
            fit="contain"
            onLoad={setAspectRatio}
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { overflow: 'hidden' },
  content: { flex: 1, backgroundColor: colors.viewerBackground },
}));
