import { confirmRefund, fillClaimForm, listRefundCalls } from '../support/claims';
import { createOrder } from '../support/scenarios';
import { expect, test } from '../support/test';

test('Acceptance check 8: a claim for damage is refunded in full', async ({ api, openApp }) => {
  const { buyer, order } = await createOrder(api, 'delivered');
  const staff = await api.createAccount({ role: 'staff' });

  const buyerPage = await openApp(buyer, { screen: 'OrderDetail', params: { orderId: order.id } });
  await buyerPage.getByRole('button', { name: 'Report a problem' }).click();
  await fillClaimForm(buyerPage);
  await buyerPage.getByRole('button', { name: 'Send report' }).click();
  await buyerPage.getByRole('button', { name: 'Yes, send it' }).click();
  await expect(
    buyerPage.getByRole('heading', { name: 'We’re reviewing your claim' }),
  ).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: 'Your photo 2 of 2' })).toBeVisible();
  const { state, claimId } = await api.get(`/orders/${order.id}`, buyer);
  expect(state).toBe('disputed');

  const staffPage = await openApp(staff, { screen: 'ClaimQueue' });
  await staffPage.getByRole('button', { name: /Floral sundress/ }).click();
  await confirmRefund(staffPage);
  await expect(staffPage.getByText('No open claims')).toBeVisible();

  await expect(buyerPage.getByRole('heading', { name: '$55.00 refunded' })).toBeVisible();
  expect((await api.get(`/orders/${order.id}`, buyer)).state).toBe('refunded');
  expect(await listRefundCalls(api)).toEqual([
    { operationType: 'refund', idempotencyKey: claimId, amountMinor: 5500, isApplied: true },
  ]);
});
