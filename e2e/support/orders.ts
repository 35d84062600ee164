import { expect } from '@playwright/test';

export function openOrder(openApp, account, order, options = {}) {
  return openApp(account, { screen: 'OrderDetail', params: { orderId: order.id }, ...options });
}

/** Presses the button named `name` in the open sheet. */
export function pressSheetButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Opens the payment sheet from Checkout or Order detail, and pays `total`. */
export async function payTotal(page, total) {
  await page.getByRole('button', { name: 'Pay', exact: true }).click();
  await pressSheetButton(page, `Pay ${total}`);
}

export async function acceptOrder(page, title) {
  await page.getByRole('button', { name: `Accept ${title}` }).click();
  await pressSheetButton(page, 'Accept and book pickup');
  await expect(page.getByText('Order accepted')).toBeVisible();
}

/** Returns the amounts that the fake gateway has moved for `operationType`. */
export async function listTransferredAmounts(api, operationType) {
  const { items } = await api.get('/dev/gateway/calls');
  return items
    .filter(call => call.operationType === operationType && call.isApplied)
    .map(call => call.amountMinor);
}
