// The server's tests read the same table, which keeps the two calculations equal.
import feeCases from '../../server/tests/orders/fee_cases.json';
import { calculateFeeMinor } from './money';

it.each(feeCases)(
  'charges a fee of $feeMinor on $quantity × $priceMinor',
  ({ priceMinor, quantity, feeMinor }) => {
    expect(calculateFeeMinor(priceMinor * quantity)).toBe(feeMinor);
  },
);
