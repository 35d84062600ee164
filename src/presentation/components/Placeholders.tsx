/** The shapes of shared components, to be placed inside a `Skeleton`. */

import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, type TextVariant, useTheme } from '../theme';
import { Card, Divider } from './Card';
import { SkeletonBlock, SkeletonLine } from './Skeleton';
import { Column, Row } from './Stack';

const CHIP_WIDTHS = [76, 74, 100, 70, 80, 94, 54, 64, 124];

interface ParagraphProps {
  lineCount: number;
  variant?: TextVariant;
}

export function ParagraphPlaceholder({ lineCount, variant }: ParagraphProps) {
  return (
    <Column>
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonLine key={index} variant={variant} width={index < lineCount - 1 ? '95%' : '60%'} />
      ))}
    </Column>
  );
}

/** A titled card of text. */
export function CardPlaceholder({ lineCount = 3 }: Partial<ParagraphProps>) {
  return (
    <Card>
      <SkeletonLine variant="label" width="40%" />
      <ParagraphPlaceholder lineCount={lineCount} />
    </Card>
  );
}

export function NoticePlaceholder() {
  const { body, small } = useTheme().typography;
  const height = body.lineHeight! + 2 * small.lineHeight! + 30;
  return <SkeletonBlock height={height} radius={radii.card} />;
}

export function HeroPlaceholder() {
  const iconSize = useTheme().isLargeText ? 48 : 88;
  return (
    <Column gap="sm" align="center" style={styles.hero}>
      <SkeletonBlock width={iconSize} height={iconSize} radius={radii.pill} />
      <SkeletonLine variant="title" width="65%" />
      <Column align="center" style={styles.fullWidth}>
        <SkeletonLine width="90%" />
        <SkeletonLine width="65%" />
      </Column>
    </Column>
  );
}

/** Labels with their values, as `DetailRow`s. */
export function DetailRowsPlaceholder({ rowCount }: { rowCount: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} justify="space-between">
      <SkeletonLine width="30%" />
      <SkeletonLine width="20%" />
    </Row>
  ));
}

/** A receipt of two amounts and their total. */
export function AmountsPlaceholder() {
  return (
    <Card>
      <DetailRowsPlaceholder rowCount={2} />
      <Divider />
      <DetailRowsPlaceholder rowCount={1} />
    </Card>
  );
}

export function TimelinePlaceholder({ stepCount }: { stepCount: number }) {
  return (
    <Card style={styles.timeline}>
      {Array.from({ length: stepCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={22} height={22} radius={radii.pill} />
          <Column flex={1}>
            <SkeletonLine width="50%" />
          </Column>
          <SkeletonLine variant="small" width={72} />
        </Row>
      ))}
    </Card>
  );
}

/** A labelled input. `flex` shares a row with another. */
export function FieldPlaceholder({
  height = sizes.input,
  flex,
}: {
  height?: number;
  flex?: number;
}) {
  return (
    <Column flex={flex} style={styles.field}>
      <SkeletonLine variant="label" width={84} />
      <SkeletonBlock height={height} radius={radii.input} />
    </Column>
  );
}

export function ChipsPlaceholder({ chipCount }: { chipCount: number }) {
  return (
    <Row isWrapping style={styles.chips}>
      {CHIP_WIDTHS.slice(0, chipCount).map(width => (
        <SkeletonBlock
          key={width}
          width={width}
          height={38}
          radius={radii.pill}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

export function ButtonPlaceholder({ flex }: { flex?: number }) {
  return <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} style={{ flex }} />;
}

const styles = StyleSheet.create({
  hero: { padding: spacing.sm },
  fullWidth: { width: '100%' },
  timeline: { gap: 14 },
  field: { gap: 6 },
  chips: { columnGap: spacing.sm },
  chip: { marginVertical: 3 },
});
