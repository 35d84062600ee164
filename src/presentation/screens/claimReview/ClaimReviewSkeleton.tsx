import { Card, Divider } from '../../components/Card';
import { CardPlaceholder, ParagraphPlaceholder } from '../../components/Placeholders';
import {
  RowGroupPlaceholder,
  Skeleton,
  SkeletonBlock,
  SkeletonLine,
} from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii, sizes, useTheme } from '../../theme';

function EvidencePlaceholder() {
  return (
    <Column gap="sm" flex={useTheme().isLargeText ? undefined : 1}>
      <SkeletonLine variant="label" width="70%" />
      <SkeletonBlock radius={radii.thumbnail} style={{ aspectRatio: sizes.cardPhotoAspectRatio }} />
      <SkeletonLine variant="label" width="50%" />
      <ParagraphPlaceholder variant="small" lineCount={5} />
    </Column>
  );
}

export function ClaimReviewSkeleton() {
  const Layout = useTheme().isLargeText ? Column : Row;
  return (
    <Skeleton>
      <Card>
        <Column>
          <SkeletonLine width="55%" />
          <SkeletonLine variant="small" width="70%" />
        </Column>
        <Divider />
        <Layout gap="md">
          <EvidencePlaceholder />
          <EvidencePlaceholder />
        </Layout>
      </Card>
      <CardPlaceholder />
      <RowGroupPlaceholder rowCount={2} leading="icon" />
    </Skeleton>
  );
}
