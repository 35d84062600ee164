import { Card, RowGroup } from '../../components/Card';
import { RowPlaceholder, Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii } from '../../theme';

function StatementFieldsPlaceholder() {
  return (
    <>
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock height={104} radius={radii.input} />
      <SkeletonBlock width="20%" height={14} />
      <SkeletonBlock height={104} radius={radii.photo} />
    </>
  );
}

/** The item, the three reasons, a text field and photos. */
export function ClaimFormSkeleton() {
  return (
    <Skeleton>
      <RowPlaceholder />
      <SkeletonBlock width="40%" height={18} />
      {Array.from({ length: 3 }, (_, index) => (
        <RowGroup key={index} isOutlined>
          <RowPlaceholder leading="icon" />
        </RowGroup>
      ))}
      <StatementFieldsPlaceholder />
    </Skeleton>
  );
}

/** The buyer's report, a text field and photos. */
export function ReplyFormSkeleton() {
  return (
    <Skeleton>
      <Card isOutlined>
        <Column gap="md">
          <SkeletonBlock width="50%" height={12} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="92%" height={14} />
          <SkeletonBlock width="70%" height={14} />
          <Row gap="sm">
            <SkeletonBlock width={72} height={72} radius={radii.thumbnail} />
            <SkeletonBlock width={72} height={72} radius={radii.thumbnail} />
          </Row>
        </Column>
      </Card>
      <StatementFieldsPlaceholder />
    </Skeleton>
  );
}
