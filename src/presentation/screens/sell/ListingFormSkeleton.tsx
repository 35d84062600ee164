import { StyleSheet } from 'react-native';

import { ChipsPlaceholder, FieldPlaceholder } from '../../components/Placeholders';
import { Skeleton, SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii, sizes, spacing, useTheme } from '../../theme';

export function ListingFormSkeleton() {
  const tileCount = useTheme().isLargeText ? 3 : 4;
  return (
    <Skeleton gap={spacing.lg}>
      <Row gap="sm">
        {Array.from({ length: tileCount }, (_, index) => (
          <SkeletonBlock key={index} radius={radii.input} style={styles.tile} />
        ))}
      </Row>
      <FieldPlaceholder />
      <Column gap="xs">
        <SkeletonLine variant="label" width={84} />
        <ChipsPlaceholder chipCount={9} />
      </Column>
      <FieldPlaceholder height={sizes.touchTarget} />
      <Row gap="md">
        <FieldPlaceholder flex={3} />
        <FieldPlaceholder flex={2} />
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, aspectRatio: sizes.cardPhotoAspectRatio } });
