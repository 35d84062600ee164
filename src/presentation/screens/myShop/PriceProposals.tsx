import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../data/api/connection';
import { useFormatMoney } from '../../../data/queries/config';
import { usePriceProposalsQuery } from '../../../data/queries/myShop';
import type { InventoryItem } from '../../../domain/inventory';
import { calculateFeeMinor } from '../../../domain/money';
import { formatCount } from '../../../domain/text';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ItemRow } from '../../components/ItemRow';
import { ListRow } from '../../components/ListRow';
import { OfflineHint } from '../../components/Offline';
import { Column, Row } from '../../components/Stack';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../theme';
import { usePriceDecision } from './usePriceDecision';

// Each decision brings up the next proposal, so the shop stays within reach below.
const VISIBLE_PROPOSAL_COUNT = 3;

function PriceProposal({ item }: { item: InventoryItem }) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const isOnline = useIsOnline();
  const { decidePrice, pendingDecision } = usePriceDecision();
  const priceMinor = item.proposedPriceMinor!;
  const price = formatMoney(priceMinor);
  const change =
    item.state === 'draft'
      ? `New listing at ${price}`
      : `From ${formatMoney(item.priceMinor)} to ${price}`;
  const net = formatMoney(priceMinor - calculateFeeMinor(priceMinor));
  return (
    <Column style={styles.proposal}>
      <ItemRow
        photoUrl={item.thumbnailUrl}
        title={item.title}
        subtitle={`${change}\nYou receive ${net}`}
        onPress={() => navigation.navigate('ListingDetail', { listingId: item.id })}
      />
      <OfflineHint />
      <Row gap="sm" isWrapping>
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${price} for ${item.title}`}
          variant="secondary"
          size="compact"
          isBusy={pendingDecision === 'decline'}
          isDisabled={!isOnline || pendingDecision === 'confirm'}
          onPress={() => decidePrice(item, 'decline')}
          style={styles.button}
        />
        <Button
          label={`Confirm ${price}`}
          accessibilityLabel={`Confirm ${price} for ${item.title}`}
          size="compact"
          isBusy={pendingDecision === 'confirm'}
          isDisabled={!isOnline || pendingDecision === 'decline'}
          onPress={() => decidePrice(item, 'confirm')}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

export function PriceProposals({ shopId, totalCount }: { shopId: string; totalCount: number }) {
  const query = usePriceProposalsQuery(shopId, VISIBLE_PROPOSAL_COUNT);
  useRefetchOnFocus(query);
  return (
    <RowGroup>
      <ListRow
        icon="tag"
        label={`${formatCount(totalCount, 'price')} to confirm`}
        description="Our team suggests, and you decide."
        value={query.isError ? 'Retry' : undefined}
        onPress={query.isError ? query.refetch : undefined}
      />
      {query.data?.items.map(item => (
        <PriceProposal key={item.id} item={item} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  proposal: { paddingBottom: spacing.lg },
  button: { flexGrow: 1, minWidth: '45%' },
});
