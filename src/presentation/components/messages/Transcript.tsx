import { listPageItems, type PagedQuery } from '../../../data/queries/pagination';
import { formatDayAndTime } from '../../../domain/dates';
import type { Schemas } from '../../../types/api';
import { Button } from '../Button';
import { SectionPlaceholder } from '../SectionPlaceholder';
import { SeparatedText } from '../SeparatedText';
import { Column } from '../Stack';
import { Text } from '../Text';
import { MessageBubble } from './MessageBubble';
import { MessagesSkeleton } from './MessagesSkeleton';

const SIDE_LABELS = { buyer: 'Buyer', seller: 'Seller' };

/** Two members' conversation as staff read it, oldest first, with the seller on the right. */
export function Transcript({ query }: { query: PagedQuery<Schemas['TranscriptMessage']> }) {
  if (!query.data) {
    return (
      <SectionPlaceholder query={query} subject="their messages" isOutlined>
        <MessagesSkeleton />
      </SectionPlaceholder>
    );
  }
  const messages = listPageItems(query.data).reverse();
  return (
    <Column gap="md">
      {query.hasNextPage && (
        <Button
          label={query.isError ? 'Couldn’t load more. Retry' : 'Show earlier messages'}
          variant="text"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {messages.length === 0 && <Text color="textMuted">They haven’t sent any messages.</Text>}
      {messages.map(({ id, side, senderName, body, sentAt }) => (
        <Column key={id} gap="xs">
          <SeparatedText
            variant="small"
            color="textMuted"
            align={side === 'seller' ? 'right' : 'left'}
          >
            {`${senderName} · ${SIDE_LABELS[side]} · ${formatDayAndTime(sentAt)}`}
          </SeparatedText>
          <MessageBubble body={body} senderName={senderName} isOutgoing={side === 'seller'} />
        </Column>
      ))}
    </Column>
  );
}
