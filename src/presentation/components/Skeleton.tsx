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

import { radii, sizes, spacing, type TextVariant, useTheme } from '../theme';
import { RowGroup } from './Card';
import { Column, Row } from './Stack';

/** Pulses the `SkeletonBlock`s inside it. */
export function Skeleton({ gap = spacing.md, children }: PropsWithChildren<{ gap?: number }>) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true)), [opacity]);
  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label="Loading"
      style={[{ gap }, pulseStyle]}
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

interface LineProps {
  variant?: TextVariant;
  width?: DimensionValue;
}

/** Takes the height of one line of `Text`, so that nothing moves when the text arrives. */
export function SkeletonLine({ variant = 'body', width = '100%' }: LineProps) {
  const { fontSize, lineHeight } = useTheme().typography[variant];
  const height = Math.round(fontSize! * 0.8);
  const marginVertical = (lineHeight! - height) / 2;
  return <SkeletonBlock width={width} height={height} style={{ marginVertical }} />;
}

const LEADING_SHAPES = {
  photo: { width: 60, height: 60, radius: radii.thumbnail },
  avatar: { width: 44, height: 44, radius: radii.pill },
  icon: { width: 22, height: 22, radius: radii.pill },
};
const DETAIL_WIDTHS = ['45%', '35%'] as const;

interface RowProps {
  /** `photo` stands for an `ItemRow`, and `icon` for a `ListRow`. */
  leading?: keyof typeof LEADING_SHAPES;
  /** The number of small lines under the title. */
  detailCount?: 0 | 1 | 2;
}

/** The shape of one row of a `RowGroup`. */
export function RowPlaceholder({ leading = 'photo', detailCount = 1 }: RowProps) {
  const { isLargeText } = useTheme();
  const isStacked = isLargeText && leading === 'photo';
  const Layout = isStacked ? Column : Row;
  return (
    <Layout
      gap={isStacked ? 'sm' : 'md'}
      style={[styles.row, leading === 'avatar' && styles.avatarRow]}
    >
      {(isStacked || !isLargeText) && <SkeletonBlock {...LEADING_SHAPES[leading]} />}
      <Column flex={isStacked ? undefined : 1} style={styles.lines}>
        <SkeletonLine width="70%" />
        {DETAIL_WIDTHS.slice(0, detailCount).map(width => (
          <SkeletonLine key={width} variant="small" width={width} />
        ))}
      </Column>
    </Layout>
  );
}

interface RowsProps extends RowProps {
  rowCount?: number;
  isOutlined?: boolean;
}

/** The shape of one `RowGroup`. */
export function RowGroupPlaceholder({ rowCount = 1, isOutlined, ...rowProps }: RowsProps) {
  return (
    <RowGroup isOutlined={isOutlined}>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowPlaceholder key={index} {...rowProps} />
      ))}
    </RowGroup>
  );
}

export function RowGroupSkeleton(props: RowsProps) {
  return (
    <Skeleton>
      <RowGroupPlaceholder {...props} />
    </Skeleton>
  );
}

/** The shape of a list with one card per row. */
export function RowsSkeleton({ rowCount = 5, ...rowProps }: RowsProps) {
  return (
    <Skeleton gap={sizes.listGap}>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowGroupPlaceholder key={index} {...rowProps} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: spacing.md },
  avatarRow: { paddingVertical: spacing.lg },
  lines: { gap: spacing.xs / 2 },
});
