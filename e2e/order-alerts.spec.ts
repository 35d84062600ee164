import { listTransferredAmounts, openOrder, pressSheetButton } from './support/orders';
import { createOrder } from './support/scenarios';
import { expect, test } from './support/test';

async function openAlerts(api, openApp) {
  return openApp(await api.createAccount({ role: 'staff' }), { screen: 'OrderAlerts' });
}

async function createUnbookedOrder(api) {
  await api.setCourier('fail');
  const scenario = await createOrder(api, 'accepted');
  await api.advanceClock({ hours: 2 });
  return scenario;
}

test('a booking that fails for 2 h alerts staff, who retry it', async ({ api, openApp }) => {
  const { buyer, order } = await createUnbookedOrder(api);
  const buyerPage = await openOrder(openApp, buyer, order);
  await expect(buyerPage.getByText('Pickup being arranged')).toBeVisible();
  const page = await openAlerts(api, openApp);
  await expect(page.getByText('Pickup not booked')).toBeVisible();

  await page.getByRole('button', { name: 'Book pickup' }).click();
  await pressSheetButton(page, 'Book pickup');
  await expect(page.getByRole('alert')).toContainText('still isn’t taking this booking');
  await api.setCourier('succeed');
  await pressSheetButton(page, 'Book pickup');

  await expect(page.getByText('No order alerts')).toBeVisible();
  await buyerPage.reload();
  await expect(buyerPage.getByText(/^SR \d{4} \d{4}$/)).toBeVisible();
});

test('staff cancel and refund an order that cannot be booked', async ({ api, openApp }) => {
  await createUnbookedOrder(api);
  const page = await openAlerts(api, openApp);

  await page.getByRole('button', { name: 'Cancel and refund' }).click();
  await expect(page.getByRole('dialog')).toContainText('Cancel and refund $55.00?');
  await pressSheetButton(page, 'Cancel order and refund');

  await expect(page.getByText('No order alerts')).toBeVisible();
  await api.advanceClock({ minutes: 1 });
  expect(await listTransferredAmounts(api, 'refund')).toEqual([5500]);
});

test('staff mark a delivery that the courier never reported', async ({ api, openApp }) => {
  const { buyer, order } = await createOrder(api, 'picked_up');
  await api.advanceClock({ days: 14 });
  const page = await openAlerts(api, openApp);

  await page.getByRole('button', { name: 'Mark delivered' }).click();
  await pressSheetButton(page, 'Yes, it was delivered');

  await expect(page.getByText('No order alerts')).toBeVisible();
  expect((await api.get(`/orders/${order.id}`, buyer)).state).toBe('delivered');
});

test('staff read why a payout was refused, and retry it', async ({ api, openApp }) => {
  const { seller } = await createOrder(api, 'completed');
  const bankAccount = { holderName: 'Noor Haddad', accountNumber: '12346789' };
  await api.send('PUT', '/shops/mine/payout-account', bankAccount, seller);
  await api.setGateway({ payoutOutcome: 'decline' });
  await api.advanceClock({ days: 1 });
  const page = await openAlerts(api, openApp);
  await expect(page.getByText('The bank account is closed.')).toBeVisible();
  await api.setGateway({ payoutOutcome: 'succeed' });

  await page.getByRole('button', { name: 'Retry payout' }).click();
  await pressSheetButton(page, 'Retry payout');

  await expect(page.getByText('No order alerts')).toBeVisible();
  expect(await listTransferredAmounts(api, 'payout')).toEqual([4500]);
});
