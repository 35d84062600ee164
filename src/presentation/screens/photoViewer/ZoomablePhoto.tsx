import { type Ref, useImperativeHandle, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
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
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';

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
  const { colors } = useTheme();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function calculateOffsets(nextScale: number, focusX: number, focusY: number) {
    'worklet';
    const scaleRatio = nextScale / scale.get();
    const x = calculateFocusedOffset(offsetX.get(), focusX - width / 2, scaleRatio);
    const y = calculateFocusedOffset(offsetY.get(), focusY - height / 2, scaleRatio);
    return { x: clampOffset(x, nextScale, width), y: clampOffset(y, nextScale, height) };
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
      offsetX.set(clampOffset(offsetX.get() + event.changeX, scale.get(), width));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, scale.get(), height));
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
        {loadStatus === 'loading' && (
          <ActivityIndicator aria-label="Loading" color={colors.onBrand} />
        )}
        {loadStatus === 'failed' ? (
          <Column gap="sm" align="center">
            <Icon name="image-off" size={32} color="onBrand" />
            <Text color="onBrand" align="center">
              This photo didn’t load. Close it and open it again.
            </Text>
          </Column>
        ) : (
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Image
              source={{ uri }}
              alt={label}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
              onLoad={() => setLoadStatus('loaded')}
              onError={() => setLoadStatus('failed')}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
