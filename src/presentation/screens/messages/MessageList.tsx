import { memo, type PropsWithChildren, type Ref, useMemo } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../../data/queries/pagination';
import { createMessageRows, type Message, type MessageRow } from '../../../domain/messages';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { MessageBubble } from '../../components/messages/MessageBubble';
import { MessagesSkeleton } from '../../components/messages/MessagesSkeleton';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Column, Row } from '../../components/Stack';
import { StatusHero } from '../../components/StatusHero';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';

// A new message scrolls into view unless the member is reading earlier ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface Props extends PropsWithChildren {
  ref: Ref<FlatList>;
  /** Newest first. */
  messages: Message[];
  historyQuery: PagedQuery<Message>;
  counterpartName: string;
}

const ConfirmedMessageRow = memo(function ConfirmedMessageRowView({
  message,
  dayLabel,
  timeLabel,
  counterpartName,
}: MessageRow & { counterpartName: string }) {
  return (
    <Column gap="xs" style={styles.row}>
      {dayLabel && (
        <Text variant="caption" color="textMuted" align="center" role="heading" style={styles.day}>
          {dayLabel}
        </Text>
      )}
      <MessageBubble
        body={message.body}
        senderName={message.isMine ? 'You' : counterpartName}
        isOutgoing={message.isMine}
      />
      {timeLabel && (
        <Text variant="small" color="textMuted" align={message.isMine ? 'right' : 'left'}>
          {timeLabel}
        </Text>
      )}
    </Column>
  );
});

function HistoryStart({ query }: { query: PagedQuery<Message> }) {
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return (
      <Row gap="sm" justify="center" style={styles.day}>
        <Icon name="shield-check" size={16} color="textMuted" />
        <Text variant="small" color="textMuted" style={styles.tip}>
          Pay in the app to stay protected.
        </Text>
      </Row>
    );
  }
  return query.isFetchingNextPage && !query.isPaused ? (
    <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.day} />
  ) : (
    <Button label="Show earlier messages" variant="text" onPress={query.fetchNextPage} />
  );
}

/** The messages, anchored to the newest. `children` are drawn below it. */
export function MessageList({ ref, messages, historyQuery, counterpartName, children }: Props) {
  const rows = useMemo(() => createMessageRows(messages), [messages]);
  const { data, hasNextPage, isError, fetchNextPage } = historyQuery;

  if (!data) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.placeholder]}>
        <QueryPlaceholder query={historyQuery}>
          <MessagesSkeleton />
        </QueryPlaceholder>
        {children}
      </ScrollView>
    );
  }
  return (
    <FlatList<MessageRow>
      ref={ref}
      inverted
      data={rows}
      keyExtractor={row => row.message.id}
      renderItem={({ item }) => <ConfirmedMessageRow {...item} counterpartName={counterpartName} />}
      ListHeaderComponent={<View>{children}</View>}
      ListFooterComponent={
        <>
          {messages.length === 0 && (
            <StatusHero
              icon="message-circle"
              iconSize={64}
              title="Say hello"
              message="Messages about this item appear here."
            />
          )}
          <HistoryStart query={historyQuery} />
        </>
      }
      initialNumToRender={20}
      onEndReached={() => hasNextPage && !isError && fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  placeholder: { flexGrow: 1, justifyContent: 'flex-end' },
  row: { paddingTop: spacing.sm },
  day: { paddingVertical: spacing.sm },
  tip: { flexShrink: 1 },
});
