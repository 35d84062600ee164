import { useBlocksQuery } from '../../../data/queries/blocks';
import { formatDate } from '../../../domain/dates';
import type { Schemas } from '../../../types/api';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { OfflineHint } from '../../components/Offline';
import { PagedList } from '../../components/PagedList';
import { UnblockButton } from '../../components/safety/UnblockButton';
import { ScreenFrame } from '../../components/Screen';
import { RowsSkeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';

function BlockRow({ block }: { block: Schemas['BlockResponse'] }) {
  const { isLargeText } = useTheme();
  const unblockButton = <UnblockButton key={block.id} blockId={block.id} name={block.name} />;
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <Avatar name={block.name} />}
        <Column flex={1}>
          <Text variant="bodyStrong">{block.name}</Text>
          <Text variant="small" color="textMuted">
            Blocked {formatDate(block.createdAt)}
          </Text>
        </Column>
        {!isLargeText && unblockButton}
      </Row>
      {isLargeText && unblockButton}
      <OfflineHint align={isLargeText ? 'center' : 'right'} />
    </Card>
  );
}

export function BlockedMembersScreen() {
  return (
    <ScreenFrame header={<Header title="Blocked members" />} background="grouped">
      <PagedList
        query={useBlocksQuery()}
        skeleton={<RowsSkeleton leading="avatar" />}
        renderItem={({ item }) => <BlockRow block={item} />}
        emptyState={
          <EmptyState
            icon="user-x"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on her listing or in your conversation. She won’t be able to message you or buy from you."
          />
        }
      />
    </ScreenFrame>
  );
}
