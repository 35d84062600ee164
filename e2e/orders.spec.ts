import { restartApp } from './support/device';
import { acceptOrder, listTransferredAmounts, openOrder, pressSheetButton } from './support/orders';
import { createOrder } from './support/scenarios';
import { expect, test } from './support/test';

const ORDERS_TAB = { screen: 'Tabs', params: { screen: 'Orders' } };

test('each side of Orders has an empty state', async ({ api, openApp }) => {
  const page = await openApp(await api.createAccount(), ORDERS_TAB);

  await expect(page.getByText('No purchases yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Selling' }).click();
  await expect(page.getByText('No sales yet')).toBeVisible();
});

test('Orders opens on the side that needs her, and stays there after she acts', async ({
  api,
  openApp,
}) => {
  const { seller, order } = await createOrder(api, 'paid');
  await createOrder(api, 'delivered', { buyer: seller });
  const page = await openApp(seller, ORDERS_TAB);
  await expect(page.getByRole('heading', { name: 'Needs you' })).toBeVisible();

  await acceptOrder(page, order.title);

  await expect(page.getByRole('heading', { name: 'In progress' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Selling', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('tab', { name: 'Buying', selected: true })).toBeVisible();
});

test('declining shows the buyer her refund until it is sent', async ({ api, openApp }) => {
  const { buyer, seller, order } = await createOrder(api, 'paid');
  const sellerPage = await openApp(seller, ORDERS_TAB);

  await sellerPage.getByRole('button', { name: `Decline ${order.title}` }).click();
  await pressSheetButton(sellerPage, 'Decline and refund');

  await expect(sellerPage.getByRole('heading', { name: 'Finished' })).toBeVisible();
  const buyerPage = await openOrder(openApp, buyer, order);
  await expect(buyerPage.getByText('Your $55.00 refund is in progress.')).toBeVisible();
  await api.advanceClock({ minutes: 1 });
  await buyerPage.reload();
  await expect(buyerPage.getByText('We’ve refunded $55.00.')).toBeVisible();
  expect(await listTransferredAmounts(api, 'refund')).toEqual([5500]);
});

test('Confirm received warns that it ends protection', async ({ api, openApp }) => {
  const { buyer, order } = await createOrder(api, 'delivered');
  const page = await openOrder(openApp, buyer, order);

  await page.getByRole('button', { name: 'Confirm received' }).click();

  await expect(page.getByRole('dialog')).toContainText('ends your buyer protection');
  await pressSheetButton(page, 'Yes, all is well');
  await expect(page.getByText('Order complete')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report a problem' })).toBeHidden();
});

test('accepting an order that was cancelled meanwhile says so', async ({ api, openApp }) => {
  const { seller, order } = await createOrder(api, 'paid');
  const page = await openOrder(openApp, seller, order);
  await page.getByRole('button', { name: `Accept ${order.title}` }).click();
  await api.advanceClock({ hours: 48 });

  await pressSheetButton(page, 'Accept and book pickup');

  await expect(page.getByRole('alert')).toContainText('This order has been cancelled.');
  await expect(page.getByText('Not accepted in time')).toBeVisible();
});

test('an offline restart shows the cached orders with Accept disabled', async ({
  api,
  openApp,
}) => {
  const { seller, order } = await createOrder(api, 'paid');
  const page = await openApp(seller, ORDERS_TAB);
  await page.waitForFunction(id => JSON.stringify(localStorage).includes(id), order.id);

  await restartApp(page, { isOffline: true });

  await expect(page.getByRole('button', { name: `Accept ${order.title}` })).toBeDisabled();
  await expect(page.getByText('Needs a connection.')).toBeVisible();
});

test('managing staff accept an order for the seller', async ({ api, openApp }) => {
  const { seller, order } = await createOrder(api, 'paid');
  const staff = await api.createAccount({ role: 'staff' });
  await api.send('PUT', '/shops/mine/management', undefined, seller);
  await api.post(`/staff/shops/${order.shopId}/decide`, { decision: 'approve' }, staff);
  const params = { shopId: order.shopId, shopName: order.shopName };
  const page = await openApp(staff, { screen: 'ManagedOrders', params });
  await expect(page.getByText('Seller receives $45.00')).toBeVisible();

  await acceptOrder(page, order.title);

  await page.getByRole('button', { name: /Pickup:/ }).click();
  await expect(page.getByText('Tracking number', { exact: true })).toBeVisible();
  await expect(page.getByText('Alder Street')).toBeHidden();
});
