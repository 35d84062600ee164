import type { ClaimReview } from '../../../domain/claims';
import { formatDayAndTime } from '../../../domain/dates';
import { Card, Divider } from '../../components/Card';
import { SeparatedText } from '../../components/SeparatedText';
import { Column, Row } from '../../components/Stack';
import { StatusPill, type StatusPillProps } from '../../components/StatusPill';
import { Text } from '../../components/Text';

type RefundAttempt = ClaimReview['refundAttempts'][number];

const ATTEMPT_PILLS: Record<RefundAttempt['status'], StatusPillProps> = {
  pending: { label: 'In progress', tone: 'primary' },
  unknown: { label: 'No answer', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  succeeded: { label: 'Confirmed', tone: 'success' },
};

export function RefundAttempts({ review }: { review: ClaimReview }) {
  // A success settles every unanswered attempt, so several can be confirmed by one refund.
  const confirmedCount = review.refundAttempts.filter(
    ({ status }) => status === 'succeeded',
  ).length;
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
          <Divider />
          <Column>
            <Text variant="small" color="textMuted">
              Payment provider’s reference. Hold it to copy.
            </Text>
            <Text selectable variant="small">
              {review.id}
            </Text>
          </Column>
        </>
      )}
    </Card>
  );
}
