import { MessagesSkeleton } from '../../components/messages/MessagesSkeleton';
import { SkeletonBlock, SkeletonLine } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii, sizes, useTheme } from '../../theme';

/** The shape of the pinned listing, the messages and the composer. */
export function ConversationSkeleton() {
  return (
    <Column flex={1} gap="lg">
      <Row gap="md">
        {!useTheme().isLargeText && (
          <SkeletonBlock width={48} height={48} radius={radii.thumbnail} />
        )}
        <Column flex={1}>
          <SkeletonLine width="55%" />
          <SkeletonLine variant="small" width="25%" />
        </Column>
      </Row>
      <Column flex={1} justify="flex-end">
        <MessagesSkeleton />
      </Column>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
    </Column>
  );
}
