import { Card, Divider } from '../../components/Card';
import {
  CardPlaceholder,
  PhotoPairPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';

function CaptionPlaceholder() {
  return (
    <Column flex={1} gap="sm">
      <SkeletonBlock width="60%" height={12} />
      <SkeletonBlock height={12} />
      <SkeletonBlock width="85%" height={12} />
    </Column>
  );
}

export function ClaimReviewSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Column gap="md">
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="70%" height={12} />
          <Divider />
          <PhotoPairPlaceholder />
          <Row gap="md">
            <CaptionPlaceholder />
            <CaptionPlaceholder />
          </Row>
        </Column>
      </Card>
      <CardPlaceholder />
      <CardPlaceholder />
    </Skeleton>
  );
}
