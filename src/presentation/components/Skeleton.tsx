import { type PropsWithChildren, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '../theme';
import { Card, RowGroup } from './Card';
import { Column, Row } from './Stack';

/** Pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ width, height, radius = 6, style }: BlockProps) {
  const backgroundColor = useTheme().colors.neutralSoft;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}

function RowPlaceholder() {
  return (
    <Row gap="md" style={styles.row}>
      <SkeletonBlock width={60} height={60} radius={radii.thumbnail} />
      <Column flex={1} gap="sm">
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </Column>
    </Row>
  );
}

/** The shape of a list of `ItemRow`s. */
export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowGroup key={index}>
          <RowPlaceholder />
        </RowGroup>
      ))}
    </Skeleton>
  );
}

/** The shape of a screen with one `ItemRow` above cards of text. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <RowGroup>
        <RowPlaceholder />
      </RowGroup>
      {[0, 1].map(index => (
        <Card key={index} style={styles.lines}>
          <SkeletonBlock width="45%" height={14} />
          <SkeletonBlock width="90%" height={12} />
          <SkeletonBlock width="75%" height={12} />
          <SkeletonBlock width="82%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { paddingVertical: spacing.md },
  lines: { gap: spacing.lg },
});
