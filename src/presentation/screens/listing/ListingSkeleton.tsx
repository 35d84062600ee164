import { StyleSheet } from 'react-native';

import { Card, RowGroup } from '../../components/Card';
import {
  CardPlaceholder,
  RowPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../../components/Skeleton';
import { radii, spacing } from '../../theme';
import { SUMMARY_OVERLAP } from './PhotoCarousel';

function DetailsPlaceholder() {
  return (
    <>
      <RowGroup>
        <RowPlaceholder leading="avatar" />
      </RowGroup>
      <CardPlaceholder />
    </>
  );
}

/** The shape of the seller and the description, which a cached card lacks. */
export function ListingDetailsSkeleton() {
  return (
    <Skeleton>
      <DetailsPlaceholder />
    </Skeleton>
  );
}

export function ListingSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock radius={0} style={styles.photo} />
      <Card style={styles.summary}>
        <SkeletonBlock width={96} height={36} radius={radii.pill} />
        <SkeletonBlock width="70%" height={20} />
        <SkeletonBlock width="55%" height={12} />
      </Card>
      <DetailsPlaceholder />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 366,
    marginHorizontal: -spacing.gutter,
    marginBottom: -SUMMARY_OVERLAP - spacing.md,
  },
  summary: { gap: spacing.md },
});
