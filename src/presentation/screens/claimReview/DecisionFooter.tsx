import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useFormatMoney } from '../../../data/queries/config';
import type { ClaimReview } from '../../../domain/claims';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { OfflineHint } from '../../components/Offline';
import { ReasonSheet } from '../../components/ReasonSheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { useClaimDecision } from './useClaimDecision';

// Whatever blocks a refund also blocks a rejection, so one line explains both buttons.
const BLOCKER_HINTS: Record<NonNullable<ClaimReview['rejectBlocker']>, string> = {
  conflict_of_interest: 'You’re involved, so you can’t decide this claim.',
  refund_in_progress: 'Wait for the refund that is being sent.',
  refund_unconfirmed: 'Reject is off until we know if the money moved.',
  delivery_not_recorded: 'Reject is off until the delivery is recorded.',
};

// One line at a large text size, where the footer would otherwise cover the evidence.
const SHORT_BLOCKER_HINTS: typeof BLOCKER_HINTS = {
  conflict_of_interest: 'You’re involved.',
  refund_in_progress: 'Refund in progress.',
  refund_unconfirmed: 'Refund unconfirmed.',
  delivery_not_recorded: 'No delivery recorded.',
};

const REJECT_PRESETS = {
  'Matches the listing': 'The item in the photos matches the listing as it was sold.',
  'Flaw was disclosed': 'The listing showed or described this flaw before the sale.',
  'Problem not shown': 'The photos don’t show the problem that was reported.',
  'Fit or change of mind': 'Buyer protection doesn’t cover fit or a change of mind.',
};

export function DecisionFooter({ review }: { review: ClaimReview }) {
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();
  const formatMoney = useFormatMoney();
  const { chooseDecision, submitDecision, openNextClaim, getSheetProps } = useClaimDecision(review);
  const { allowedActions, rejectBlocker, order } = review;
  const total = formatMoney(order.totalMinor);
  const isRetry = review.refundAttempts.some(attempt => attempt.status !== 'pending');
  const canDecide = review.status === 'open' && rejectBlocker !== 'conflict_of_interest';

  return (
    <>
      {rejectBlocker && (
        <Text variant="small" color="textMuted" align="center">
          {(isLargeText ? SHORT_BLOCKER_HINTS : BLOCKER_HINTS)[rejectBlocker]}
        </Text>
      )}
      {canDecide ? (
        <>
          <OfflineHint />
          <Row gap="sm" isWrapping>
            <Button
              label="Reject"
              variant="secondary"
              isDisabled={!isOnline || !allowedActions.includes('reject')}
              onPress={() => chooseDecision('reject')}
              style={styles.rejectButton}
            />
            <Button
              label={[isRetry ? 'Retry refund' : 'Refund', total].join(isLargeText ? ' ' : ' · ')}
              isDisabled={!isOnline || !allowedActions.includes('refund')}
              onPress={() => chooseDecision('refund')}
              style={styles.refundButton}
            />
          </Row>
        </>
      ) : (
        <Button
          label={review.nextClaimId ? 'Next open claim' : 'Back to claims'}
          variant="secondary"
          onPress={openNextClaim}
        />
      )}
      <ConfirmSheet
        {...getSheetProps('refund')}
        icon="undo-2"
        title={`Refund ${total}?`}
        message={`This can’t be undone. The buyer gets the full total for “${order.title}”, and the seller isn’t paid.`}
        confirmLabel={`Refund ${total}`}
        onConfirm={() => submitDecision({ decision: 'refund' })}
      >
        {!review.reply && (
          <Notice
            tone="warning"
            icon="message-circle-off"
            message="The seller hasn’t replied yet."
          />
        )}
      </ConfirmSheet>
      <ReasonSheet
        {...getSheetProps('reject')}
        title="Reject this claim?"
        message={`The buyer gets no refund, and the seller is paid ${formatMoney(order.netMinor)}. Both will see your reason.${review.reply ? '' : ' The seller hasn’t replied yet.'}`}
        presets={REJECT_PRESETS}
        confirmLabel="Reject claim"
        onConfirm={reason => submitDecision({ decision: 'reject', reason })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rejectButton: { flexGrow: 1 },
  refundButton: { flexGrow: 4, flexShrink: 1 },
});
