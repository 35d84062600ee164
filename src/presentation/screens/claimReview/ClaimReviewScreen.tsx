import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useClaimReviewQuery } from '../../../data/queries/claims';
import { useMe } from '../../../data/queries/me';
import { type ClaimReview, formatClaimHistory } from '../../../domain/claims';
import { formatDayAndTime } from '../../../domain/dates';
import { ORDER_STATE_LABELS } from '../../../domain/orders';
import { Card, Divider, RowGroup } from '../../components/Card';
import { REASON_WORDING } from '../../components/claims/reasons';
import { StatementCard } from '../../components/claims/StatementCard';
import { DetailRow } from '../../components/DetailRow';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { ClaimTranscript } from '../../components/messages/ClaimTranscript';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ClaimReviewSkeleton } from './ClaimReviewSkeleton';
import { DecisionFooter } from './DecisionFooter';
import { DeliveryNotice } from './DeliveryNotice';
import { EvidenceComparison } from './EvidenceComparison';
import { RefundAttempts } from './RefundAttempts';
import { describeReviewState } from './reviewNotice';

function SellerReply({ review: { reply, status } }: { review: ClaimReview }) {
  if (!reply) {
    return (
      <Card title="Seller’s reply">
        <Text color="textMuted">{status === 'open' ? 'No reply yet.' : 'She didn’t reply.'}</Text>
      </Card>
    );
  }
  return (
    <StatementCard
      title={`Seller’s reply · ${formatDayAndTime(reply.createdAt)}`}
      statement={reply}
      photoLabel="Seller’s photo"
    />
  );
}

function OrderProgress({ review }: { review: ClaimReview }) {
  return (
    <Card title="Order timeline" style={styles.timeline}>
      <Timeline
        steps={review.orderTimeline.map(({ state, at }) => ({
          label: ORDER_STATE_LABELS[state],
          time: formatDayAndTime(at),
          status: 'done',
        }))}
      />
      {review.trackingNo ? (
        <>
          <Divider />
          <DetailRow label="Tracking number" value={review.trackingNo} />
        </>
      ) : null}
    </Card>
  );
}

function LoadedReview({
  review,
  onRefresh,
}: {
  review: ClaimReview;
  onRefresh(): Promise<unknown>;
}) {
  const notice = describeReviewState(review, useMe().id);
  const { buyerHistory, sellerHistory } = review;
  return (
    <Screen
      header={<Header title={`Claim · ${REASON_WORDING[review.reason].label}`} />}
      background="grouped"
      onRefresh={onRefresh}
      footer={<DecisionFooter review={review} />}
    >
      {notice && <Notice {...notice} />}
      {review.allowedActions.includes('mark_delivered') && <DeliveryNotice review={review} />}
      <EvidenceComparison review={review} />
      <SellerReply review={review} />
      {buyerHistory && sellerHistory && (
        <>
          <RowGroup>
            <ListRow
              icon="shopping-bag"
              label={`Buyer · ${buyerHistory.name}`}
              description={formatClaimHistory(buyerHistory, 'placed')}
            />
            <ListRow
              icon="store"
              label={`Seller · ${sellerHistory.name}`}
              description={formatClaimHistory(sellerHistory, 'received')}
            />
          </RowGroup>
          <ClaimTranscript claimId={review.id} />
        </>
      )}
      {review.refundAttempts.length > 0 && <RefundAttempts review={review} />}
      <OrderProgress review={review} />
    </Screen>
  );
}

export function ClaimReviewScreen({ route }: ScreenProps<'ClaimReview'>) {
  const query = useClaimReviewQuery(route.params.claimId, { isPolling: useIsFocused() });
  return (
    <QueryScreen query={query} title="Claim" skeleton={<ClaimReviewSkeleton />}>
      {review => <LoadedReview key={review.id} review={review} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ timeline: { gap: spacing.md } });
