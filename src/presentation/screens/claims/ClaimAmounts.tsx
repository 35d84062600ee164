import { useFormatMoney } from '../../../data/queries/config';
import type { Claim } from '../../../domain/claims';
import { SubtotalRow } from '../../components/BuyerAmounts';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';

/** What the buyer gets back, or what the seller is paid. Nothing for the side that lost. */
export function ClaimAmounts({ claim: { role, status, order } }: { claim: Claim }) {
  const formatMoney = useFormatMoney();
  const isOpen = status === 'open';

  if (role === 'buyer' && status !== 'rejected') {
    return (
      <Card>
        <SubtotalRow {...order} />
        <DetailRow label="Shipping" value={formatMoney(order.shippingMinor)} />
        <Divider />
        <DetailRow
          isTotal
          label={isOpen ? 'Refund if approved' : 'Refund'}
          value={formatMoney(order.totalMinor)}
        />
        {!isOpen && order.paymentMethodLabel ? (
          <DetailRow label="Sent to" value={order.paymentMethodLabel} />
        ) : null}
      </Card>
    );
  }
  if (role === 'seller' && status !== 'refunded') {
    return (
      <Card>
        <SubtotalRow {...order} />
        <DetailRow label="Sorella fee" value={`−${formatMoney(order.feeMinor)}`} />
        <Divider />
        <DetailRow
          isTotal
          label={isOpen ? 'On hold' : 'Your payout'}
          value={formatMoney(order.netMinor)}
        />
      </Card>
    );
  }
  return null;
}
