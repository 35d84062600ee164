import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from '../../../testing/interactions';
import { advanceTime, renderApp } from '../../../testing/renderApp';

const LISTING = {
  id: 'l1',
  title: 'Sundress',
  condition: 'preloved',
  priceMinor: 5000,
  quantity: 1,
  state: 'active',
  shop: { name: 'Second Bloom' },
};
const ADDRESS = { id: 'a1', label: 'Home', line1: '7 Cedar Lane', city: 'Austin', postcode: '733' };
const MANAGEMENT_URL = 'https://provider.test/cards';

async function openPaymentSheet(routes) {
  const rendered = await renderApp({
    screen: 'Checkout',
    params: { listingId: 'l1' },
    routes: {
      'GET /listings/l1': LISTING,
      'GET /addresses': { items: [ADDRESS] },
      'GET /payment-method': { label: 'Card ending 4242', managementUrl: MANAGEMENT_URL },
      ...routes,
    },
  });
  await pressControl('Pay');
  return rendered;
}

it('enables Pay once the member returns from adding a card', async () => {
  const method = { label: null, managementUrl: MANAGEMENT_URL };
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openPaymentSheet({ 'GET /payment-method': method });
  expect(screen.getByRole('button', { name: 'Pay $55.00' })).toBeDisabled();

  await pressControl('Add payment method');
  method.label = 'Card ending 0341';
  await act(async () => [false, true].forEach(isFocused => focusManager.setFocused(isFocused)));
  await advanceTime(100);

  expect(openURL).toHaveBeenCalledWith(MANAGEMENT_URL);
  expect(screen.getByRole('button', { name: 'Pay $55.00' })).toBeEnabled();
});

it('repeats the idempotency key when the response that created the order is lost', async () => {
  const { requests } = await openPaymentSheet({
    'POST /orders': () => Promise.reject(new TypeError('Network request failed')),
  });

  await pressControl('Pay $55.00');
  await pressControl('Retry');

  const keys = requests
    .filter(request => request.route === 'POST /orders')
    .map(request => request.headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});
