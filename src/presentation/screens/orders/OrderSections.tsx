import { useNavigation } from '@react-navigation/native';

import { useFormatMoney } from '../../../data/queries/config';
import { formatAddress } from '../../../domain/addresses';
import { formatConditionAndSize, type Order } from '../../../domain/orders';
import { BuyerAmounts, SubtotalRow } from '../../components/BuyerAmounts';
import { BuyerProtectionRow } from '../../components/BuyerProtectionRow';
import { Card, Divider, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ItemRow } from '../../components/ItemRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TrackingDetails } from '../../components/TrackingDetails';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatOrderTitle, getNetLabel } from './orderLabels';
import { getOrderNotice } from './orderNotice';
import { OrderStatePill } from './OrderStatePill';

interface Props {
  order: Order;
}

export function StatusSection({ order }: Props) {
  const notice = getOrderNotice(order, useCurrentTime());
  // A danger notice announces itself.
  useAnnouncement(notice.tone === 'danger' ? undefined : notice.title);
  return <Notice {...notice} />;
}

export function ItemSection({ order }: Props) {
  const navigation = useNavigation();
  const counterparty = order.role === 'buyer' ? order.shopName : `Ordered by ${order.buyerName}`;
  return (
    <RowGroup>
      <ItemRow
        photoUrl={order.thumbnailUrl}
        title={formatOrderTitle(order)}
        subtitle={`${formatConditionAndSize(order)}\n${counterparty}`}
        status={<OrderStatePill state={order.state} />}
        onPress={() => navigation.navigate('ListingDetail', { listingId: order.listingId })}
      />
    </RowGroup>
  );
}

export function TrackingSection({ order: { state, trackingNo, pickupWindow } }: Props) {
  return trackingNo && pickupWindow && state !== 'cancelled' ? (
    <Card>
      <TrackingDetails trackingNo={trackingNo} pickupWindow={pickupWindow} />
    </Card>
  ) : null;
}

function SellerAmounts({ order }: Props) {
  const formatMoney = useFormatMoney();
  const hasPayout = order.state !== 'cancelled' && order.state !== 'refunded';
  return (
    <>
      <SubtotalRow itemMinor={order.itemMinor} quantity={order.quantity} />
      <DetailRow
        label={hasPayout ? 'Sorella fee (10%)' : 'Returned to the buyer'}
        value={formatMoney(hasPayout ? -order.feeMinor : -order.itemMinor * order.quantity)}
      />
      <Divider />
      <DetailRow
        label={getNetLabel(order)}
        value={formatMoney(hasPayout ? order.netMinor : 0)}
        isTotal
      />
    </>
  );
}

export function AmountsSection({ order }: Props) {
  const formatMoney = useFormatMoney();
  return (
    <Card>
      {order.role === 'buyer' ? <BuyerAmounts {...order} /> : <SellerAmounts order={order} />}
      {order.role === 'buyer' && order.refund && (
        <DetailRow
          label={order.refund.status === 'sent' ? 'Refunded' : 'Being refunded'}
          value={formatMoney(order.refund.amountMinor)}
        />
      )}
      {order.paymentMethodLabel && <DetailRow label="Paid with" value={order.paymentMethodLabel} />}
    </Card>
  );
}

export function DetailsSection({ order }: Props) {
  const address = order.deliveryAddress ?? order.pickupAddress;
  return (
    <RowGroup>
      {address && (
        <ListRow
          icon="map-pin"
          label={order.role === 'buyer' ? 'Delivery address' : 'Pickup address'}
          description={formatAddress(address)}
        />
      )}
      <BuyerProtectionRow />
    </RowGroup>
  );
}
