import { useFormatMoney } from '../../data/queries/config';
import type { Order } from '../../domain/orders';
import { Divider } from './Card';
import { DetailRow } from './DetailRow';

type Props = Pick<Order, 'itemMinor' | 'quantity' | 'shippingMinor' | 'totalMinor'>;

/** The price of `quantity` units at `itemMinor` each. */
export function SubtotalRow({ itemMinor, quantity }: Pick<Props, 'itemMinor' | 'quantity'>) {
  const formatMoney = useFormatMoney();
  return (
    <DetailRow
      label={quantity === 1 ? 'Item' : `${quantity} × ${formatMoney(itemMinor)}`}
      value={formatMoney(itemMinor * quantity)}
    />
  );
}

/** The rows of what a buyer pays. Put them in a `Card`. */
export function BuyerAmounts({ itemMinor, quantity, shippingMinor, totalMinor }: Props) {
  const formatMoney = useFormatMoney();
  return (
    <>
      <SubtotalRow itemMinor={itemMinor} quantity={quantity} />
      <DetailRow label="Shipping" value={formatMoney(shippingMinor)} />
      <Divider />
      <DetailRow label="Total" value={formatMoney(totalMinor)} isTotal />
    </>
  );
}
