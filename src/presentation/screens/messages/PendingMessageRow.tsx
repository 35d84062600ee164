import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../data/api/ApiError';
import { useIsOnline } from '../../../data/api/connection';
import { Button } from '../../components/Button';
import { MessageBubble } from '../../components/messages/MessageBubble';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import type { OutboxEntry } from './useOutbox';

interface Props {
  entry: OutboxEntry;
  /** Omitted while the member cannot send to the thread. */
  onRetry?(): void;
  onDelete(): void;
}

export function PendingMessageRow({ entry, onRetry, onDelete }: Props) {
  const { message, isSending, error } = entry;
  const isOnline = useIsOnline();
  const failureText = error ? `Not sent. ${getErrorMessage(error)}` : 'Not sent.';
  useAnnouncement(isSending ? undefined : failureText);
  return (
    <Column gap="xs" style={styles.row}>
      <MessageBubble body={message.body} senderName="You" isOutgoing hasFailed={!isSending} />
      <Text variant="small" color={isSending ? 'textMuted' : 'danger'} align="right">
        {isSending ? 'Sending…' : failureText}
      </Text>
      {!isSending && (
        <Row justify="flex-end" isWrapping>
          <Button label="Delete" variant="dangerText" size="compact" onPress={onDelete} />
          {onRetry && (
            <Button
              label="Retry"
              icon="rotate-cw"
              variant="secondary"
              size="compact"
              isDisabled={!isOnline}
              onPress={onRetry}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.sm } });
