import { listTransferredAmounts, openOrder } from '../support/orders';
import { createOrder } from '../support/scenarios';
import { expect, test } from '../support/test';

test('Acceptance check 6: an order not accepted for 48 h is refunded and restocked', async ({
  api,
  openApp,
}) => {
  const { buyer, seller, listing, order } = await createOrder(api, 'paid');
  await api.advanceClock({ hours: 47 });
  expect((await api.get(`/orders/${order.id}`, buyer)).state).toBe('paid');

  await api.advanceClock({ hours: 1 });

  const page = await openOrder(openApp, buyer, order);
  await expect(page.getByText('Not accepted in time')).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'Cancelled' })).toBeVisible();
  await expect(page.getByText('We’ve refunded $55.00.')).toBeVisible();
  expect(await listTransferredAmounts(api, 'refund')).toEqual([5500]);
  expect(await api.get(`/listings/${listing.id}`, seller)).toMatchObject({
    state: 'active',
    quantity: 1,
  });
});
