import { ApiError } from '../../../data/api/ApiError';
import { getPaymentNotice } from './paymentNotice';

const NOW = new Date('2027-01-10T12:00:00Z');
const UNPAID_ORDER = {
  payBy: '2027-01-10T12:28:00Z',
  paymentDeclineReason: null,
  isPaymentUnconfirmed: false,
};
const DECLINE = new ApiError(402, { code: 'payment_declined', message: 'Card expired' });

function createError(status, code) {
  return new ApiError(status, { code, message: 'Server message.' });
}

it('shows nothing before the first attempt', () => {
  expect(getPaymentNotice(UNPAID_ORDER, null, NOW)).toBeNull();
});

it('gives the reason for a decline and the time left', () => {
  expect(getPaymentNotice(UNPAID_ORDER, DECLINE, NOW).message).toBe(
    'Card expired. You haven’t been charged. You have 28\u00a0min left to pay.',
  );
});

it.each([
  [0, 'timeout'],
  [0, 'network_error'],
  [409, 'payment_in_progress'],
  [500, 'internal_error'],
  [504, 'payment_unconfirmed'],
])('reports status %i with code %s as unconfirmed', (status, code) => {
  expect(getPaymentNotice(UNPAID_ORDER, createError(status, code), NOW)).toMatchObject({
    title: 'Payment not confirmed',
    canRetry: true,
  });
});

it('does not rule out a charge when a decline follows an unconfirmed attempt', () => {
  const order = { ...UNPAID_ORDER, isPaymentUnconfirmed: true };

  const { message } = getPaymentNotice(order, DECLINE, NOW);

  expect(message).toContain('An earlier attempt is still unconfirmed');
  expect(message).not.toContain('haven’t been charged');
});

it('rules out a charge when the request to create the order times out', () => {
  expect(getPaymentNotice(undefined, createError(0, 'timeout'), NOW).message).toContain(
    'You haven’t been charged.',
  );
});

it.each(['out_of_stock', 'listing_unavailable', 'order_expired'])(
  'offers no Retry after %s',
  code => {
    expect(getPaymentNotice(UNPAID_ORDER, createError(409, code), NOW).canRetry).toBe(false);
  },
);
