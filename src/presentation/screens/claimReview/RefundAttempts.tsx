import { Share, StyleSheet, View } from 'react-native';

import type { ClaimReview } from '../../../domain/claims';
import { formatDayAndTime } from '../../../domain/dates';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { SeparatedText } from '../../components/SeparatedText';
import { Column, Row } from '../../components/Stack';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { useShowToast } from '../../components/Toast';
import { spacing } from '../../theme';

type RefundAttempt = ClaimReview['refundAttempts'][number];

const ATTEMPT_PILLS: Record<RefundAttempt['status'], StatusPillProps> = {
  pending: { label: 'In progress', tone: 'primary' },
  unknown: { label: 'No answer', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  succeeded: { label: 'Confirmed', tone: 'success' },
};

export function RefundAttempts({ review }: { review: ClaimReview }) {
  const showToast = useShowToast();
  // A success settles every unanswered attempt, so several can be confirmed by one refund.
  const confirmedCount = review.refundAttempts.filter(
    ({ status }) => status === 'succeeded',
  ).length;

  // The claim's id is the idempotency key, by which the payment provider finds the refund.
  function shareReference() {
    Share.share({ message: review.id }).catch(() => showToast('We couldn’t open sharing.'));
  }

  return (
    <Card title="Refund attempts">
      <Column role="list" gap="md">
        {review.refundAttempts.map(attempt => (
          <Column key={attempt.id} role="listitem" accessible>
            <Row gap="sm" justify="space-between" isWrapping>
              <SeparatedText variant="bodyStrong">
                {`${attempt.staffName} · ${formatDayAndTime(attempt.createdAt)}`}
              </SeparatedText>
              <StatusPill {...ATTEMPT_PILLS[attempt.status]} />
            </Row>
            {attempt.reason ? (
              <Text variant="small" color="textMuted">
                {attempt.reason}
              </Text>
            ) : null}
          </Column>
        ))}
      </Column>
      {confirmedCount > 1 && (
        <Text variant="small" color="textMuted">
          These were tries at the same refund. The buyer was refunded once.
        </Text>
      )}
      {review.status === 'open' && (
        <>
          <View style={styles.divider}>
            <Divider />
          </View>
          <Button
            label="Share refund reference"
            icon="share"
            variant="text"
            size="compact"
            onPress={shareReference}
            style={styles.shareButton}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginTop: spacing.xs },
  shareButton: { marginBottom: -spacing.sm },
});
