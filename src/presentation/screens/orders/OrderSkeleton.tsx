import { Card, RowGroup } from '../../components/Card';
import {
  CardPlaceholder,
  NoticePlaceholder,
  RowPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii } from '../../theme';

const TIMELINE_STEP_COUNT = 5;

export function OrderSkeleton() {
  return (
    <Skeleton>
      <NoticePlaceholder />
      <RowGroup>
        <RowPlaceholder />
      </RowGroup>
      <Card>
        <Column gap="lg">
          {Array.from({ length: TIMELINE_STEP_COUNT }, (_, index) => (
            <Row key={index} gap="md">
              <SkeletonBlock width={22} height={22} radius={radii.pill} />
              <Column flex={1}>
                <SkeletonBlock width="50%" height={14} />
              </Column>
              <SkeletonBlock width={72} height={12} />
            </Row>
          ))}
        </Column>
      </Card>
      <CardPlaceholder />
    </Skeleton>
  );
}
