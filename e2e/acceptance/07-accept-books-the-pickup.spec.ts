import { acceptOrder, openOrder } from '../support/orders';
import { createOrder } from '../support/scenarios';
import { expect, test } from '../support/test';

test('Acceptance check 7: accepting shows the tracking number and pickup window to both', async ({
  api,
  openApp,
}) => {
  const { buyer, seller, order } = await createOrder(api, 'paid');
  const sellerPage = await openOrder(openApp, seller, order);

  await acceptOrder(sellerPage, order.title);

  const { trackingNo } = await api.get(`/orders/${order.id}`, buyer);
  const buyerPage = await openOrder(openApp, buyer, order);
  for (const page of [sellerPage, buyerPage]) {
    await expect(page.getByText(trackingNo)).toBeVisible();
    await expect(page.getByText(/10\sAM\W+12\sPM/)).toBeVisible();
  }
});
