import { Card } from '../../components/Card';
import { FieldPlaceholder, ParagraphPlaceholder } from '../../components/Placeholders';
import {
  RowGroupPlaceholder,
  RowPlaceholder,
  Skeleton,
  SkeletonBlock,
  SkeletonLine,
} from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii, spacing } from '../../theme';

function StatementFieldsPlaceholder() {
  return (
    <>
      <FieldPlaceholder height={104} />
      <SkeletonLine variant="small" width="85%" />
      <FieldPlaceholder height={104} />
    </>
  );
}

/** The item, the three reasons, a text field and photos. */
export function ClaimFormSkeleton() {
  return (
    <Skeleton gap={spacing.lg}>
      <Column style={{ marginVertical: -spacing.sm }}>
        <RowPlaceholder />
      </Column>
      <Column gap="sm">
        <SkeletonLine variant="heading" width="40%" />
        {Array.from({ length: 3 }, (_, index) => (
          <RowGroupPlaceholder key={index} leading="icon" isOutlined />
        ))}
      </Column>
      <StatementFieldsPlaceholder />
    </Skeleton>
  );
}

/** The buyer's report, a text field and photos. */
export function ReplyFormSkeleton() {
  return (
    <Skeleton gap={spacing.lg}>
      <Card isOutlined>
        <SkeletonLine variant="label" width="50%" />
        <ParagraphPlaceholder lineCount={4} />
        <Row gap="sm">
          <SkeletonBlock width={72} height={72} radius={radii.thumbnail} />
          <SkeletonBlock width={72} height={72} radius={radii.thumbnail} />
        </Row>
      </Card>
      <StatementFieldsPlaceholder />
    </Skeleton>
  );
}
