import { openOrder } from '../support/orders';
import { createOrder } from '../support/scenarios';
import { expect, test } from '../support/test';

test('Acceptance check 9: a delivered order completes after 3 days and schedules a payout', async ({
  api,
  openApp,
}) => {
  const { buyer, seller, order } = await createOrder(api, 'delivered');
  await api.advanceClock({ days: 2, hours: 23 });
  const buyerPage = await openOrder(openApp, buyer, order);
  await expect(buyerPage.getByText('Protected until')).toBeVisible();

  await api.advanceClock({ hours: 1 });

  await buyerPage.reload();
  await expect(buyerPage.getByText('Order complete')).toBeVisible();
  const sellerPage = await openOrder(openApp, seller, order);
  await expect(sellerPage.getByText('Payout scheduled')).toBeVisible();
  await expect(sellerPage.getByText('The payout of $45.00 is due')).toBeVisible();
});
