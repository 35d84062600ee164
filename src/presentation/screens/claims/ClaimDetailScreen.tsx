import { useIsFocused } from '@react-navigation/native';

import { useClaimQuery } from '../../../data/queries/claims';
import { useFormatMoney } from '../../../data/queries/config';
import type { Claim } from '../../../domain/claims';
import { Button } from '../../components/Button';
import { BuyerProtectionRow } from '../../components/BuyerProtectionRow';
import { Card, RowGroup } from '../../components/Card';
import { REASON_WORDING } from '../../components/claims/reasons';
import { StatementCard } from '../../components/claims/StatementCard';
import { Header } from '../../components/Header';
import { ItemRow } from '../../components/ItemRow';
import { ListRow } from '../../components/ListRow';
import {
  AmountsPlaceholder,
  HeroPlaceholder,
  TimelinePlaceholder,
} from '../../components/Placeholders';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { RowGroupPlaceholder, Skeleton } from '../../components/Skeleton';
import { StatusHero } from '../../components/StatusHero';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import type { ScreenProps } from '../../navigation/routes';
import { ClaimAmounts } from './ClaimAmounts';
import { describeClaimStatus, listClaimSteps } from './claimProgress';

function Statements({ claim }: { claim: Claim }) {
  const isBuyer = claim.role === 'buyer';
  const buyerPossessive = isBuyer ? 'Your' : 'Buyer’s';
  const sellerPossessive = isBuyer ? 'Seller’s' : 'Your';
  return (
    <>
      <StatementCard
        title={`${buyerPossessive} report · ${REASON_WORDING[claim.reason].label}`}
        statement={claim}
        photoLabel={`${buyerPossessive} photo`}
      />
      {claim.reply && (
        <StatementCard
          title={`${sellerPossessive} reply`}
          statement={claim.reply}
          photoLabel={`${sellerPossessive} photo`}
        />
      )}
    </>
  );
}

function ClaimSkeleton() {
  return (
    <Skeleton>
      <HeroPlaceholder />
      <RowGroupPlaceholder />
      <TimelinePlaceholder stepCount={4} />
      <AmountsPlaceholder />
    </Skeleton>
  );
}

export function ClaimDetailScreen({ navigation, route }: ScreenProps<'ClaimDetail'>) {
  const { claimId } = route.params;
  const query = useClaimQuery(claimId, { isPolling: useIsFocused() });
  const formatMoney = useFormatMoney();
  return (
    <QueryScreen query={query} title="Claim" skeleton={<ClaimSkeleton />}>
      {claim => (
        <Screen
          header={<Header title={claim.role === 'buyer' ? 'Your claim' : 'Buyer’s claim'} />}
          background="grouped"
          onRefresh={query.refetch}
          footer={
            claim.allowedActions.includes('reply') && (
              <Button
                label="Reply"
                onPress={() => navigation.navigate('ClaimReply', { claimId })}
              />
            )
          }
        >
          <StatusHero {...describeClaimStatus(claim, formatMoney)} />
          {claim.rejectReason ? (
            <Card title="Our team’s reason">
              <Text selectable>{claim.rejectReason}</Text>
            </Card>
          ) : null}
          <RowGroup>
            <ItemRow
              photoUrl={claim.order.thumbnailUrl}
              title={claim.order.title}
              subtitle={`Order ${claim.order.referenceCode}`}
              hasChevron
              onPress={() =>
                navigation.navigate('OrderDetail', { orderId: claim.orderId }, { pop: true })
              }
            />
          </RowGroup>
          {claim.role === 'seller' && <Statements claim={claim} />}
          <Card>
            <Timeline steps={listClaimSteps(claim)} />
          </Card>
          <ClaimAmounts claim={claim} />
          {claim.role === 'buyer' && <Statements claim={claim} />}
          <RowGroup>
            <BuyerProtectionRow />
            <ListRow
              icon="life-buoy"
              label="Get help"
              onPress={() => navigation.navigate('Help')}
            />
          </RowGroup>
        </Screen>
      )}
    </QueryScreen>
  );
}
