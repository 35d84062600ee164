import { MessagesSkeleton } from '../../components/messages/MessagesSkeleton';
import { SkeletonBlock } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { radii, sizes } from '../../theme';

/** The shape of the pinned listing, the messages and the composer. */
export function ConversationSkeleton() {
  return (
    <Column flex={1} gap="lg">
      <Row gap="md">
        <SkeletonBlock width={48} height={48} radius={radii.thumbnail} />
        <Column flex={1} gap="sm">
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="25%" height={12} />
        </Column>
      </Row>
      <Column flex={1} justify="flex-end">
        <MessagesSkeleton />
      </Column>
      <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
    </Column>
  );
}
