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

import { radii, sizes, spacing, useTheme } from '../theme';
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

const LEADING_SHAPES = {
  photo: { width: 60, height: 60, radius: radii.thumbnail },
  avatar: { width: 44, height: 44, radius: radii.pill },
  icon: { width: 24, height: 24, radius: radii.pill },
};

interface RowProps {
  leading?: keyof typeof LEADING_SHAPES;
}

/** The shape of one row of a `RowGroup`. */
export function RowPlaceholder({ leading = 'photo' }: RowProps) {
  return (
    <Row gap="md" style={styles.row}>
      <SkeletonBlock {...LEADING_SHAPES[leading]} />
      <Column flex={1} gap="sm">
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="40%" height={12} />
      </Column>
    </Row>
  );
}

/** The shape of a list with one card per row. */
export function RowsSkeleton({ rowCount = 5, leading }: RowProps & { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowGroup key={index}>
          <RowPlaceholder leading={leading} />
        </RowGroup>
      ))}
    </Skeleton>
  );
}

/** The shape of one `RowGroup` of several rows. */
export function RowGroupSkeleton({ rowCount, leading }: RowProps & { rowCount: number }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowPlaceholder key={index} leading={leading} />
        ))}
      </RowGroup>
    </Skeleton>
  );
}

/** The shape of a card of text. */
export function CardPlaceholder() {
  return (
    <Card style={styles.lines}>
      <SkeletonBlock width="45%" height={14} />
      <SkeletonBlock width="90%" height={12} />
      <SkeletonBlock width="75%" height={12} />
      <SkeletonBlock width="82%" height={12} />
    </Card>
  );
}

/** The shape of a `Notice`. */
export function NoticePlaceholder() {
  return <SkeletonBlock height={88} radius={radii.photo} />;
}

/** The shape of two photos side by side. */
export function PhotoPairPlaceholder() {
  return (
    <Row gap="md">
      <SkeletonBlock radius={radii.thumbnail} style={styles.photo} />
      <SkeletonBlock radius={radii.thumbnail} style={styles.photo} />
    </Row>
  );
}

/** The shape of a screen with one `ItemRow` above cards of text. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      <RowGroup>
        <RowPlaceholder />
      </RowGroup>
      <CardPlaceholder />
      <CardPlaceholder />
    </Skeleton>
  );
}

/** The shape of a screen with two photos side by side above cards of text. */
export function ComparisonSkeleton() {
  return (
    <Skeleton>
      <PhotoPairPlaceholder />
      <CardPlaceholder />
      <CardPlaceholder />
    </Skeleton>
  );
}

/** The shape of a screen with a `StatusHero` above cards. */
export function StatusSkeleton() {
  return (
    <Skeleton>
      <Column gap="md" align="center" style={styles.hero}>
        <SkeletonBlock width={88} height={88} radius={radii.pill} />
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="80%" height={12} />
        <SkeletonBlock width="65%" height={12} />
      </Column>
      <CardPlaceholder />
      <CardPlaceholder />
    </Skeleton>
  );
}

/** The shape of a form: `children`, then labelled fields. */
export function FormSkeleton({ fieldCount, children }: PropsWithChildren<{ fieldCount: number }>) {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap="sm" style={styles.field}>
          <SkeletonBlock width="24%" height={14} />
          <SkeletonBlock height={sizes.input} radius={radii.input} />
        </Column>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { paddingVertical: spacing.md },
  photo: { flex: 1, aspectRatio: sizes.cardPhotoAspectRatio },
  hero: { padding: spacing.sm },
  field: { paddingTop: spacing.xs },
  lines: { gap: spacing.lg },
});
